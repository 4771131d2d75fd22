import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { I2cTransfer } from './part';

const DEFAULT_SENSITIVITY = 69;
const COUNTS_PER_LUX = 1.2;

export function createBh1750(readQuantity: ReadQuantity): I2cTransfer {
  let sensitivity = DEFAULT_SENSITIVITY;
  return ([command = 0]) => {
    if (command >> 3 === 0b01000) sensitivity = ((command & 0x07) << 5) | (sensitivity & 0x1f);
    if (command >> 5 === 0b011) sensitivity = (sensitivity & 0xe0) | (command & 0x1f);
    const count =
      (readQuantity('illuminance') * COUNTS_PER_LUX * sensitivity) / DEFAULT_SENSITIVITY;
    return toBigEndian(Math.min(0xffff, count), 2);
  };
}
