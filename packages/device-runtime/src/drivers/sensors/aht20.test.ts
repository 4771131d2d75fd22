import { wireI2cPeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

/** Status, humidity 0x66666 (40% of 2^20), temperature 0x5999A (35% of 2^20) and the CRC. */
const RESULT = [0x1c, 0x66, 0x66, 0x65, 0x99, 0x9a, 0xf8];
const BUSY = [0x9c];
const UNCALIBRATED = [0x10];

function wireAht20(respond) {
  const bench = wireI2cPeripherals('air = aht20(bus: bus)');
  return { bench, writes: bench.attachI2cPart('air', 0x38, respond) };
}

test('splits the byte that humidity and temperature share', async () => {
  const { bench } = wireAht20(() => RESULT);
  expect(await bench.runLine('[air.read_humidity(), air.read_temperature()]')).toBe('[40, 20]');
});

test('calibrates a sensor that asks for it before measuring', async () => {
  const { bench, writes } = wireAht20((_bytes, readCount) =>
    readCount === 1 ? UNCALIBRATED : RESULT,
  );
  await bench.runLine('air.read_humidity()');
  expect(writes).toEqual([
    [0xbe, 0x08, 0x00],
    [0xac, 0x33, 0x00],
  ]);
});

test('waits for a sensor that is slower than its datasheet', async () => {
  const { bench } = wireAht20(() => (bench.clock.getUptimeMs() < 250 ? BUSY : RESULT));
  expect(await bench.runLine('air.read_humidity()')).toBe('40');
});

test('a sensor that stays busy is a fault', async () => {
  const { bench } = wireAht20(() => BUSY);
  await expect(bench.runLine('air.read_humidity()')).rejects.toThrow('invalid-reading');
});

test('a flipped bit fails the checksum', async () => {
  const { bench } = wireAht20(() => RESULT.with(1, 0x67));
  await expect(bench.runLine('air.read_humidity()')).rejects.toThrow('part-checksum-mismatch');
});
