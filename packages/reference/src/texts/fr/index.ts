import { commands } from './commands';
import { keywords } from './keywords';
import { members } from './members';
import { parameters } from './parameters';
import { peripherals } from './peripherals';

export const fr = {
  keywords,
  commands,
  peripherals,
  members,
  parameters,
  types: {
    number: 'nombre',
    duration: 'durée',
    bool: 'true/false',
    string: 'texte',
    list: 'liste',
    map: 'dictionnaire',
    position: 'position',
    time: 'heure',
    any: 'toute valeur',
    pin: 'broche',
    bus: 'bus',
  },
  stopWords:
    'a au aux avec comme comment d de des du en est et je l la le les ou par pour que qui sur un une',
};
