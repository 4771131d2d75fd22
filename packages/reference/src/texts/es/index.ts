import { commands } from './commands';
import { keywords } from './keywords';
import { members } from './members';
import { parameters } from './parameters';
import { peripherals } from './peripherals';

export const es = {
  keywords,
  commands,
  peripherals,
  members,
  parameters,
  types: {
    number: 'número',
    duration: 'duración',
    bool: 'true/false',
    string: 'texto',
    list: 'lista',
    map: 'mapa',
    position: 'posición',
    time: 'hora del día',
    any: 'cualquier valor',
    pin: 'pin',
    bus: 'bus',
  },
  stopWords: 'a al como con de del el en es la las lo los o para por que se un una y',
};
