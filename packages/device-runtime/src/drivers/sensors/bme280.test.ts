import { wireI2cPeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

// The worked example of the BMP280 datasheet: dig_T1 to dig_P9, adc_P 415148 and adc_T 519888.
const TRIMMING = [27504, 26435, -1000, 36477, -10685, 3024, 2855, 140, -7, 15500, -14600, 6000];
const RAW_DATA = [0x65, 0x5a, 0xc0, 0x7e, 0xed, 0x00];

// Bosch gives no example for humidity. These are dig_H1 to dig_H6 = 75, 362, 0, 313, 50, 30 and
// adc_H 30000, with the result of the datasheet's integer formula, which the driver does not use.
const H1 = 75;
const H2_TO_H6 = [0x6a, 0x01, 0x00, 0x13, 0x29, 0x03, 0x1e];
const RAW_HUMIDITY = [0x75, 0x30];
const HUMIDITY = 54.997;

function wireBme280(overrides = {}) {
  const registers = {
    0x88: [...TRIMMING.flatMap((word) => [word & 0xff, (word >> 8) & 0xff]), 0, H1],
    0xd0: [0x60],
    0xe1: H2_TO_H6,
    0xf7: [...RAW_DATA, ...RAW_HUMIDITY],
    ...overrides,
  };
  const bench = wireI2cPeripherals('air = bme280(bus: bus)');
  const writes = bench.attachI2cPart('air', 0x76, ([register]) => registers[register] ?? []);
  return { bench, writes };
}

test.each([
  ['temperature', 25.08, 2],
  ['pressure', 1006.5327, 3],
  ['humidity', HUMIDITY, 1],
])('the %s compensates to %f', async (quantity, expected, decimals) => {
  const { bench } = wireBme280();
  expect(await bench.readValue(`air.read_${quantity}()`)).toBeCloseTo(expected, decimals);
});

test('consecutive reads share one forced measurement, with ctrl_hum set before ctrl_meas', async () => {
  const { bench, writes } = wireBme280();
  await bench.runLine('[air.read_temperature(), air.read_humidity(), air.read_pressure()]');
  expect(writes.filter((bytes) => bytes.length > 1)).toEqual([
    [0xf2, 0x01],
    [0xf4, 0x25],
  ]);
});

test('a BMP280 gives the temperature', async () => {
  const { bench } = wireBme280({ 0xd0: [0x58] });
  expect(await bench.runLine('air.read_temperature()')).toBe('25.08');
});

test.each([
  ['a BMP280', { 0xd0: [0x58] }, 'humidity-unsupported'],
  ['a BME680', { 0xd0: [0x61] }, 'wrong-part'],
  [
    'a part that reset while measuring',
    { 0xf7: [0x80, 0, 0, 0x80, 0, 0, 0x80, 0] },
    'invalid-reading',
  ],
])('the humidity of %s is a fault', async (_part, overrides, code) => {
  const { bench } = wireBme280(overrides);
  await expect(bench.runLine('air.read_humidity()')).rejects.toThrow(code);
});
