import { type Clock, computeCrc8 } from '@tinwire/device-runtime';
import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { I2cTransfer } from './part';

const MEASURE_COMMAND = 0xac;
const MEASUREMENT_MS = 80;
const STATUS = { idle: 0x1c, busy: 0x9c };
const FULL_SCALE = 2 ** 20;

export function createAht20(readQuantity: ReadQuantity, clock: Clock): I2cTransfer {
  const toCount = (fraction: number) => Math.min(FULL_SCALE - 1, Math.round(fraction * FULL_SCALE));
  let readyAtMs = 0;
  return ([command]) => {
    if (command === MEASURE_COMMAND) readyAtMs = clock.getUptimeMs() + MEASUREMENT_MS;
    const status = clock.getUptimeMs() < readyAtMs ? STATUS.busy : STATUS.idle;
    const humidity = toCount(readQuantity('humidity') / 100);
    const temperature = toCount((readQuantity('temperature') + 50) / 200);
    const bytes = [status, ...toBigEndian(humidity * FULL_SCALE + temperature, 5)];
    return [...bytes, computeCrc8(bytes)];
  };
}
