import type { ReadQuantity } from '../readings';
import { type I2cTransfer, toBigEndian } from './part';

// Every other trimming parameter is zero, which makes the datasheet's compensation linear.
const T1 = 27504;
const T2 = 26435;
const P1 = 36477;
const H2 = 362;

const toLittleEndian = (word: number) => toBigEndian(word, 2).reverse();

const DATA_REGISTER = 0xf7;
const CONSTANT_REGISTERS = new Map([
  [0xd0, [0x60]],
  [0x88, [T1, T2, 0, P1].flatMap(toLittleEndian)],
  [0xe1, toLittleEndian(H2)],
]);

export function createBme280(read: ReadQuantity): I2cTransfer {
  function encodeData(): number[] {
    const rawPressure = 1048576 - (read('pressure') * 100 * P1) / 6250;
    const rawTemperature = ((read('temperature') * 5120) / T2 + T1 / 1024) * 16384;
    const rawHumidity = (read('humidity') * 65536) / H2;
    return [
      ...toBigEndian(Math.round(rawPressure) << 4, 3),
      ...toBigEndian(Math.round(rawTemperature) << 4, 3),
      ...toBigEndian(rawHumidity, 2),
    ];
  }

  return ([register = 0]) =>
    register === DATA_REGISTER ? encodeData() : (CONSTANT_REGISTERS.get(register) ?? []);
}
