import { type Clock, computeCrc8 } from '@tinwire/device-runtime';
import type { ReadQuantity } from '../readings';
import { type I2cTransfer, toBigEndian } from './part';

function appendCrc(bytes: number[]): number[] {
  return [...bytes, computeCrc8(bytes)];
}

function encodeSensirionWords(words: number[]): number[] {
  return words.flatMap((word) => appendCrc(toBigEndian(word, 2)));
}

function getClimateWords(read: ReadQuantity): number[] {
  return [((read('temperature') + 45) / 175) * 0xffff, (read('humidity') / 100) * 0xffff];
}

export function createSht3x(read: ReadQuantity, clock: Clock): I2cTransfer {
  const MEASUREMENT_MS = 15;
  let readyAtMs = Infinity;
  return (_bytes, readCount) => {
    if (readCount === 0) {
      readyAtMs = clock.getUptimeMs() + MEASUREMENT_MS;
      return [];
    }
    return clock.getUptimeMs() < readyAtMs
      ? undefined
      : encodeSensirionWords(getClimateWords(read));
  };
}

export function createScd4x(read: ReadQuantity, clock: Clock): I2cTransfer {
  const COMMANDS = { start: 0x21b1, stop: 0x3f86, getDataReady: 0xe4b8 };
  const PERIOD_MS = 5000;
  let command = 0;
  let readyAtMs = Infinity;
  return ([highByte = 0, lowByte = 0], readCount) => {
    const nowMs = clock.getUptimeMs();
    if (readCount === 0) {
      command = (highByte << 8) | lowByte;
      if (command === COMMANDS.start && readyAtMs !== Infinity) return undefined;
      if (command === COMMANDS.start) readyAtMs = nowMs + PERIOD_MS;
      if (command === COMMANDS.stop) readyAtMs = Infinity;
      return [];
    }
    const isReady = nowMs >= readyAtMs;
    if (command === COMMANDS.getDataReady) return encodeSensirionWords([isReady ? 0x8006 : 0x8000]);
    if (!isReady) return undefined;
    readyAtMs = nowMs + PERIOD_MS - ((nowMs - readyAtMs) % PERIOD_MS);
    return encodeSensirionWords([read('co2'), ...getClimateWords(read)]);
  };
}

export function createAht20(read: ReadQuantity, clock: Clock): I2cTransfer {
  const MEASURE_COMMAND = 0xac;
  const MEASUREMENT_MS = 80;
  const STATUS = { idle: 0x1c, busy: 0x9c };
  const toCount = (fraction: number) => Math.min(2 ** 20 - 1, Math.round(fraction * 2 ** 20));
  let readyAtMs = 0;
  return ([command]) => {
    if (command === MEASURE_COMMAND) readyAtMs = clock.getUptimeMs() + MEASUREMENT_MS;
    const status = clock.getUptimeMs() < readyAtMs ? STATUS.busy : STATUS.idle;
    const humidity = toCount(read('humidity') / 100);
    const temperature = toCount((read('temperature') + 50) / 200);
    return appendCrc([status, ...toBigEndian(humidity * 2 ** 20 + temperature, 5)]);
  };
}

export function createBh1750(read: ReadQuantity): I2cTransfer {
  const DEFAULT_SENSITIVITY = 69;
  let sensitivity = DEFAULT_SENSITIVITY;
  return ([command = 0]) => {
    if (command >> 3 === 0b01000) sensitivity = ((command & 0x07) << 5) | (sensitivity & 0x1f);
    if (command >> 5 === 0b011) sensitivity = (sensitivity & 0xe0) | (command & 0x1f);
    const count = (read('illuminance') * 1.2 * sensitivity) / DEFAULT_SENSITIVITY;
    return toBigEndian(Math.min(0xffff, count), 2);
  };
}

export function createIna219(read: ReadQuantity, shuntOhms: number): I2cTransfer {
  const SHUNT_VOLTAGE_REGISTER = 0x01;
  const FULL_SCALE_COUNT = 32_000;
  return ([register]) => {
    if (register !== SHUNT_VOLTAGE_REGISTER) {
      return toBigEndian(Math.round(read('voltage') / 4e-3) << 3, 2);
    }
    const count = (read('current') * shuntOhms) / 10e-6;
    return toBigEndian(Math.max(-FULL_SCALE_COUNT, Math.min(FULL_SCALE_COUNT, count)), 2);
  };
}

export function createMpu6050(read: ReadQuantity): I2cTransfer {
  const REGISTERS = { accelerometerConfig: 0x1c, data: 0x3b, power: 0x6b, whoAmI: 0x75 };
  const SLEEP_BIT = 0x40;
  const CHIP_ID = 0x68;
  const values = new Map([
    [REGISTERS.power, SLEEP_BIT],
    [REGISTERS.whoAmI, CHIP_ID],
  ]);
  const getValue = (register: number) => values.get(register) ?? 0;
  let vibrationSign = 1;

  function encodeSample(): number[] {
    const countsPerG = 16384 >> (getValue(REGISTERS.accelerometerConfig) >> 3);
    const tilt = (read('tilt') * Math.PI) / 180;
    vibrationSign = -vibrationSign;
    const acceleration = [Math.sin(tilt), vibrationSign * read('vibration'), Math.cos(tilt)];
    const counts = [
      ...acceleration.map((g) => g * countsPerG),
      (read('temperature') - 36.53) * 340,
    ];
    return counts.flatMap((count) => toBigEndian(count, 2));
  }

  return ([register = 0, value]) => {
    if (value !== undefined) values.set(register, value);
    if (register !== REGISTERS.data) return [getValue(register)];
    return getValue(REGISTERS.power) & SLEEP_BIT ? [] : encodeSample();
  };
}
