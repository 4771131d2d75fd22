import { wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

async function drawOnChain(call, options = '') {
  const bench = wirePeripherals(
    'bus = spi(sck: 12, mosi: 11)',
    `sign = max7219(bus: bus, cs: 10, module_count: 2${options})`,
  );
  const writes = bench.attachSpiPart('sign', 10);
  await bench.runLine(`sign.${call}`);
  /** Returns the register of the far module, then that of the near one. */
  const getRegister = (address) => {
    const bytes = writes.findLast(([first, , second]) => first === address && second === address);
    return [bytes[1], bytes[3]];
  };
  return { bench, getRegister };
}

test.each([
  ['decode mode', 0x09, 0],
  ['scan limit', 0x0b, 7],
  ['shutdown', 0x0c, 1],
  ['display test', 0x0f, 0],
])('the %s register of every module is set for a matrix', async (_name, address, value) => {
  const { getRegister } = await drawOnChain('clear_pixels()');
  expect(getRegister(address)).toEqual([value, value]);
});

test('the top left pixel is bit 7 of digit 0 in the far module', async () => {
  const { getRegister } = await drawOnChain('draw_pixel(0, 0)');
  expect(getRegister(0x01)).toEqual([0x80, 0x00]);
});

test('flipped turns the picture by 180°', async () => {
  const { getRegister } = await drawOnChain('draw_pixel(0, 0)', ', flipped: true');
  expect(getRegister(0x08)).toEqual([0x00, 0x01]);
});

test('full brightness is intensity 15', async () => {
  const { getRegister } = await drawOnChain('set_brightness(100)');
  expect(getRegister(0x0a)).toEqual([15, 15]);
});

test('brightness 0 shuts the modules down', async () => {
  const { getRegister } = await drawOnChain('set_brightness(0)');
  expect(getRegister(0x0c)).toEqual([0, 0]);
});

test('Stop turns the pixels off', async () => {
  const { bench, getRegister } = await drawOnChain('fill_color()');
  bench.script.stop();
  expect([1, 2, 3, 4, 5, 6, 7, 8].flatMap(getRegister)).toEqual(Array(16).fill(0));
});
