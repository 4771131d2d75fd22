import { wireI2cPeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const MOTION = 'motion = mpu6050(bus: bus)';
/** Acceleration at 8192 counts per g, temperature, and rotation at 65.5 counts per °/s. */
const SAMPLE = [4096, -2048, 8192, -3400, 655, -131, 0];

function wireMpu6050(chipId = 0x68) {
  const data = SAMPLE.flatMap((word) => [(word >> 8) & 0xff, word & 0xff]);
  const registers = { 0x3b: data, 0x75: [chipId] };
  const bench = wireI2cPeripherals(MOTION);
  const writes = bench.attachI2cPart('motion', 0x68, ([register]) => registers[register] ?? []);
  return { bench, writes };
}

test.each([
  ['acceleration', '{x: 0.5, y: -0.25, z: 1}'],
  ['rotation', '{x: 10, y: -2, z: 0}'],
  ['temperature', '26.53'],
])('the %s has the scale of the register map', async (quantity, expected) => {
  expect(await wireMpu6050().bench.runLine(`motion.read_${quantity}()`)).toBe(expected);
});

test('wakes the part and selects ±500 °/s and ±4 g', async () => {
  const { bench, writes } = wireMpu6050();
  await bench.runLine('motion.read_tilt()');
  expect(writes.filter((bytes) => bytes.length > 1)).toEqual([
    [0x6b, 0x01],
    [0x1b, 0x08],
    [0x1c, 0x08],
  ]);
});

test('an MPU-6500 has its own temperature scale', async () => {
  expect(await wireMpu6050(0x70).bench.runLine('motion.read_temperature()')).toBe('10.82');
});

test('another chip at the same address is a fault', async () => {
  await expect(wireMpu6050(0x00).bench.runLine('motion.read_tilt()')).rejects.toThrow('wrong-part');
});

test('wakes a part that has lost power instead of reading its zeros', async () => {
  const bench = wireI2cPeripherals(MOTION);
  bench.io.setReading('motion', 'tilt', 90);
  await bench.runLine('motion.read_tilt()');
  bench.resetParts();
  expect(await bench.readValue('motion.read_tilt()')).toBeCloseTo(90);
});

test('the vibration excludes gravity', async () => {
  const bench = wireI2cPeripherals(MOTION);
  bench.io.setReading('motion', 'vibration', 0.2);
  expect(await bench.readValue('motion.read_vibration()')).toBeCloseTo(0.2);
});
