import { commands } from './commands';
import { keywords } from './keywords';
import { members } from './members';
import { parameters } from './parameters';
import { peripherals } from './peripherals';

export const pt = {
  keywords,
  commands,
  peripherals,
  members,
  parameters,
  types: {
    number: 'número',
    duration: 'duração',
    bool: 'true/false',
    string: 'texto',
    list: 'lista',
    map: 'mapa',
    position: 'posição',
    time: 'hora do dia',
    any: 'qualquer valor',
    pin: 'pino',
    bus: 'barramento',
  },
  stopWords: 'a ao as com como da de do e em na no o os ou para por que se um uma',
};
