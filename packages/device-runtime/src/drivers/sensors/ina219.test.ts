import { wireI2cPeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

/** The datasheet's example circuit: 10 A through 2 mΩ from a 12 V supply. */
function wireIna219(shuntRegister = [0x07, 0xd0]) {
  const registers = { 1: shuntRegister, 2: [0x5d, 0x98] };
  const bench = wireI2cPeripherals('meter = ina219(bus: bus, shunt_resistance: 0.002)');
  bench.attachI2cPart('meter', 0x40, ([register]) => registers[register]);
  return bench;
}

test.each([
  ['voltage', 11.98],
  ['current', 10],
  ['power', 119.8],
])('the %s of the example circuit is %f', async (quantity, expected) => {
  expect(await wireIna219().readValue(`meter.read_${quantity}()`)).toBeCloseTo(expected, 6);
});

test('a reverse current is negative', async () => {
  expect(await wireIna219([0xf0, 0x60]).runLine('meter.read_current()')).toBe('-20');
});

test('a shunt voltage at the end of the range is a fault, not a current that is too low', async () => {
  const bench = wireIna219([0x7d, 0x00]);
  await expect(bench.runLine('meter.read_current()')).rejects.toThrow('invalid-reading');
});
