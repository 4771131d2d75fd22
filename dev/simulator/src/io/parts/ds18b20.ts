import { computeOneWireCrc } from '@tinwire/device-runtime';
import type { ReadQuantity } from '../readings';
import { toLittleEndian } from './bytes';
import type { Part } from './part';

const CONVERT_TEMPERATURE = 0x44;
const FAMILY_CODE = 0x28;
const FACTORY_BYTES_2_TO_5 = [0x4b, 0x46, 0x7f, 0xff];
const COUNTS_PER_CELSIUS = 16;
const POWER_ON_CELSIUS = 85;

export function createDs18b20(pin: number, readQuantity: ReadQuantity): Part<'oneWire'> {
  const appendCrc = (bytes: number[]) => [...bytes, computeOneWireCrc(bytes)];
  const createScratchpad = (count: number, byte6: number) =>
    appendCrc([...toLittleEndian(count, 2), ...FACTORY_BYTES_2_TO_5, byte6, 0x10]);
  let scratchpad = createScratchpad(POWER_ON_CELSIUS * COUNTS_PER_CELSIUS, 0x0c);
  return {
    kind: 'oneWire',
    pin,
    romCode: appendCrc([FAMILY_CODE, pin, 0x4e, 0x1a, 0x0b, 0x00, 0x00]),
    transfer: ([command]) => {
      if (command !== CONVERT_TEMPERATURE) return scratchpad;
      const count = Math.round(readQuantity('temperature') * COUNTS_PER_CELSIUS);
      scratchpad = createScratchpad(count, 0x10 - (count & 0x0f));
      return [];
    },
  };
}
