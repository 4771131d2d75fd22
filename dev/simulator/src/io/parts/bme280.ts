import type { ReadQuantity } from '../readings';
import { toBigEndian, toLittleEndian } from './bytes';
import type { I2cTransfer } from './part';

// Every other trimming parameter is zero, which makes the datasheet's compensation linear.
const T1 = 27504;
const T2 = 26435;
const P1 = 36477;
const H2 = 362;

const DATA_REGISTER = 0xf7;
const CONSTANT_REGISTERS = new Map([
  [0xd0, [0x60]], // Chip id
  [0x88, [T1, T2, 0, P1].flatMap((word) => toLittleEndian(word, 2))], // Trimming
  [0xe1, toLittleEndian(H2, 2)], // Humidity trimming
]);

export function createBme280(readQuantity: ReadQuantity): I2cTransfer {
  function encodeData(): number[] {
    const rawPressure = 1048576 - (readQuantity('pressure') * 100 * P1) / 6250;
    const rawTemperature = ((readQuantity('temperature') * 5120) / T2 + T1 / 1024) * 16384;
    const rawHumidity = (readQuantity('humidity') * 65536) / H2;
    return [
      ...toBigEndian(Math.round(rawPressure) << 4, 3),
      ...toBigEndian(Math.round(rawTemperature) << 4, 3),
      ...toBigEndian(rawHumidity, 2),
    ];
  }

  return ([register = 0]) =>
    register === DATA_REGISTER ? encodeData() : (CONSTANT_REGISTERS.get(register) ?? []);
}
