import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { I2cTransfer } from './part';

const SHUNT_VOLTAGE_REGISTER = 0x01;
const SHUNT_VOLTS_PER_COUNT = 10e-6;
const BUS_VOLTS_PER_COUNT = 4e-3;
const FULL_SCALE_COUNT = 32_000;

export function createIna219(readQuantity: ReadQuantity, shuntOhms: number): I2cTransfer {
  return ([register]) => {
    if (register !== SHUNT_VOLTAGE_REGISTER) {
      return toBigEndian(Math.round(readQuantity('voltage') / BUS_VOLTS_PER_COUNT) << 3, 2);
    }
    const count = (readQuantity('current') * shuntOhms) / SHUNT_VOLTS_PER_COUNT;
    return toBigEndian(Math.max(-FULL_SCALE_COUNT, Math.min(FULL_SCALE_COUNT, count)), 2);
  };
}
