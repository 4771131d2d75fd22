import { commands } from './commands';
import { keywords } from './keywords';
import { members } from './members';
import { parameters } from './parameters';
import { peripherals } from './peripherals';

export const en = {
  keywords,
  commands,
  peripherals,
  members,
  parameters,
  types: {
    number: 'number',
    duration: 'duration',
    bool: 'true/false',
    string: 'text',
    list: 'list',
    map: 'map',
    position: 'position',
    time: 'time of day',
    any: 'any value',
    pin: 'pin',
    bus: 'bus',
  },
  stopWords: 'a an and as at can do for from how i in is it my of on or that the to what when with',
};
