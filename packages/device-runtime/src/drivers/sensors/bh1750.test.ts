import { wireI2cPeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test("the datasheet's count 0x8390 is 28067 lx", async () => {
  const bench = wireI2cPeripherals('sky = bh1750(bus: bus)');
  bench.attachI2cPart('sky', 0x23, () => [0x83, 0x90]);
  expect(await bench.readValue('sky.read_illuminance()')).toBeCloseTo(28_067, 0);
});

test('powers on, sets MTreg to 69 and measures once', async () => {
  const bench = wireI2cPeripherals('sky = bh1750(bus: bus)');
  const writes = bench.attachI2cPart('sky', 0x23);
  await bench.runLine('sky.read_illuminance()');
  expect(writes).toEqual([[0x01], [0b01000_010], [0b011_00101], [0x20]]);
});

test('measures direct sun, which saturates the default range', async () => {
  const bench = wireI2cPeripherals('sky = bh1750(bus: bus)');
  bench.io.setReading('sky', 'illuminance', 100_000);
  expect(await bench.readValue('sky.read_illuminance()')).toBeCloseTo(100_000, -1);
});
