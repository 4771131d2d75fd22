import { wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

function readTemperature(response) {
  const bench = wirePeripherals(
    'bus = spi(sck: 12, miso: 13)',
    'oven = max31855(bus: bus, cs: 10)',
  );
  bench.attachSpiPart('oven', 10, response);
  return bench.readValue('oven.read_temperature()');
}

// The datasheet's table of thermocouple data, with the cold junction at 25 °C.
test.each([
  [1600, 0x64, 0x00],
  [100.75, 0x06, 0x4c],
  [0, 0x00, 0x00],
  [-0.25, 0xff, 0xfc],
  [-250, 0xf0, 0x60],
])('decodes %f °C', async (expected, highByte, lowByte) => {
  expect(await readTemperature([highByte, lowByte, 0x19, 0x00])).toBe(expected);
});

test.each([
  ['an open thermocouple', [0x7f, 0xfd, 0x19, 0x01], 'thermocouple-open'],
  ['a short to ground', [0x00, 0x01, 0x19, 0x02], 'thermocouple-shorted'],
  ['a short to the supply', [0x00, 0x01, 0x19, 0x04], 'thermocouple-shorted'],
  ['a data line that floats high', [0xff, 0xff, 0xff, 0xff], 'part-missing'],
])('%s is a fault', async (_cause, response, code) => {
  await expect(readTemperature(response)).rejects.toThrow(code);
});
