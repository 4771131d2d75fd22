import { type Clock, computeCrc8 } from '@tinwire/device-runtime';
import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { I2cTransfer } from './part';

const SHT3X_MEASUREMENT_MS = 15;
const SCD4X_COMMANDS = { start: 0x21b1, stop: 0x3f86, getDataReady: 0xe4b8 };
const SCD4X_STATUS = { ready: 0x8006, measuring: 0x8000 };
const SCD4X_PERIOD_MS = 5000;

function encodeSensirionWords(words: number[]): number[] {
  return words.flatMap((word) => {
    const bytes = toBigEndian(word, 2);
    return [...bytes, computeCrc8(bytes)];
  });
}

function getClimateWords(readQuantity: ReadQuantity): number[] {
  return [
    ((readQuantity('temperature') + 45) / 175) * 0xffff,
    (readQuantity('humidity') / 100) * 0xffff,
  ];
}

export function createSht3x(readQuantity: ReadQuantity, clock: Clock): I2cTransfer {
  let readyAtMs = Infinity;
  return (_bytes, readCount) => {
    if (readCount === 0) {
      readyAtMs = clock.getUptimeMs() + SHT3X_MEASUREMENT_MS;
      return [];
    }
    return clock.getUptimeMs() < readyAtMs
      ? undefined
      : encodeSensirionWords(getClimateWords(readQuantity));
  };
}

export function createScd4x(readQuantity: ReadQuantity, clock: Clock): I2cTransfer {
  let command = 0;
  let readyAtMs = Infinity;
  return ([highByte = 0, lowByte = 0], readCount) => {
    const nowMs = clock.getUptimeMs();
    if (readCount === 0) {
      command = (highByte << 8) | lowByte;
      if (command === SCD4X_COMMANDS.start && readyAtMs !== Infinity) return undefined;
      if (command === SCD4X_COMMANDS.start) readyAtMs = nowMs + SCD4X_PERIOD_MS;
      if (command === SCD4X_COMMANDS.stop) readyAtMs = Infinity;
      return [];
    }
    const isReady = nowMs >= readyAtMs;
    if (command === SCD4X_COMMANDS.getDataReady) {
      return encodeSensirionWords([isReady ? SCD4X_STATUS.ready : SCD4X_STATUS.measuring]);
    }
    if (!isReady) return undefined;
    readyAtMs = nowMs + SCD4X_PERIOD_MS - ((nowMs - readyAtMs) % SCD4X_PERIOD_MS);
    return encodeSensirionWords([readQuantity('co2'), ...getClimateWords(readQuantity)]);
  };
}
