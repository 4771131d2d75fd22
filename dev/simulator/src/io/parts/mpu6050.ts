import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { I2cTransfer } from './part';

const REGISTERS = { accelerometerConfig: 0x1c, data: 0x3b, power: 0x6b, whoAmI: 0x75 };
const SLEEP_BIT = 0x40;
const CHIP_ID = 0x68;
const COUNTS_PER_G_AT_2_G = 16_384;
const COUNTS_PER_CELSIUS = 340;
const CELSIUS_AT_ZERO_COUNT = 36.53;

export function createMpu6050(readQuantity: ReadQuantity): I2cTransfer {
  const values = new Map([
    [REGISTERS.power, SLEEP_BIT],
    [REGISTERS.whoAmI, CHIP_ID],
  ]);
  const getValue = (register: number) => values.get(register) ?? 0;
  let vibrationSign = 1;

  function encodeSample(): number[] {
    const countsPerG = COUNTS_PER_G_AT_2_G >> (getValue(REGISTERS.accelerometerConfig) >> 3);
    const tilt = (readQuantity('tilt') * Math.PI) / 180;
    vibrationSign = -vibrationSign;
    const acceleration = [
      Math.sin(tilt),
      vibrationSign * readQuantity('vibration'),
      Math.cos(tilt),
    ];
    const counts = [
      ...acceleration.map((g) => g * countsPerG),
      (readQuantity('temperature') - CELSIUS_AT_ZERO_COUNT) * COUNTS_PER_CELSIUS,
    ];
    return counts.flatMap((count) => toBigEndian(count, 2));
  }

  return ([register = 0, value]) => {
    if (value !== undefined) values.set(register, value);
    if (register !== REGISTERS.data) return [getValue(register)];
    return getValue(REGISTERS.power) & SLEEP_BIT ? [] : encodeSample();
  };
}
