import { commands } from './commands';
import { keywords } from './keywords';
import { members } from './members';
import { parameters } from './parameters';
import { peripherals } from './peripherals';

export const de = {
  keywords,
  commands,
  peripherals,
  members,
  parameters,
  types: {
    number: 'Zahl',
    duration: 'Dauer',
    bool: 'true/false',
    string: 'Text',
    list: 'Liste',
    map: 'Map',
    position: 'Position',
    time: 'Uhrzeit',
    any: 'beliebiger Wert',
    pin: 'Pin',
    bus: 'Bus',
  },
  stopWords:
    'als am an auf das dem den der des die ein eine einem einen einer eines es fur ich im in ist kann mit oder und von wenn wie zu',
};
