import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { Part } from './part';

const COLD_JUNCTION_WORD = 0x1900;
const COUNTS_PER_CELSIUS = 4;
const TEMPERATURE_SHIFT = 18;

export function createMax31855(pin: number, readQuantity: ReadQuantity): Part<'spi'> {
  return {
    kind: 'spi',
    pin,
    transfer: () =>
      toBigEndian(
        (Math.round(readQuantity('temperature') * COUNTS_PER_CELSIUS) << TEMPERATURE_SHIFT) |
          COLD_JUNCTION_WORD,
        4,
      ),
  };
}
