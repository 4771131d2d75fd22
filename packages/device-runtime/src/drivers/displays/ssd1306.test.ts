import { wireI2cPeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const COMMAND = 0x00;
const DATA = 0x40;
const FRAME_MS = 20;

async function drawFrame(call, options = '') {
  const bench = wireI2cPeripherals(`screen = ssd1306(bus: bus${options})`);
  const writes = bench.attachI2cPart('screen', 0x3c);
  await bench.runLine(`screen.${call}`);
  await bench.advanceBy(FRAME_MS);
  const pages = writes.filter(([control]) => control === DATA).map((bytes) => bytes.slice(1));
  return { bench, writes, pages };
}

test('a pixel is one bit of its page, with bit 0 at the top', async () => {
  const { pages } = await drawFrame('draw_pixel(5, 10)');
  expect(pages.flat()).toEqual(
    Array(1024)
      .fill(0)
      .with(128 + 5, 0b100),
  );
});

test.each([
  [64, [0xa8, 0x3f, 0xda, 0x12]],
  [32, [0xa8, 0x1f, 0xda, 0x02]],
])('a height of %i sets its multiplex ratio and COM pins', async (height, expected) => {
  const { writes } = await drawFrame('clear_pixels()', `, height: ${height}`);
  expect(writes[0].slice(0, 5)).toEqual([COMMAND, ...expected]);
});

test('the charge pump starts before the first frame', async () => {
  const { writes } = await drawFrame('clear_pixels()');
  expect(writes[0].slice(-2)).toEqual([0x8d, 0x14]);
});

test('the display turns on only after a whole frame', async () => {
  const { writes } = await drawFrame('clear_pixels()');
  expect(writes.findIndex(([, command]) => command === 0xaf)).toBe(writes.length - 1);
});

test('brightness 0 turns the display off', async () => {
  const { writes } = await drawFrame('set_brightness(0)');
  expect(writes.at(-1)).toEqual([COMMAND, 0xae]);
});

test('Stop turns the display off', async () => {
  const { bench, writes } = await drawFrame('fill_color()');
  bench.script.stop();
  expect(writes.at(-1)).toEqual([COMMAND, 0xae]);
});

test('drawing on a missing display is an error', async () => {
  const { bench } = await drawFrame('clear_pixels()');
  bench.io.setConnected('screen', false);
  await expect(bench.runLine('screen.draw_text("Hi")')).rejects.toThrow('i2c-part-missing');
});

test('each frame repeats the set-up, for a display that was plugged in again', async () => {
  const { bench, writes } = await drawFrame('clear_pixels()');
  const [setup] = writes.splice(0);
  await bench.runLine('screen.clear_pixels()');
  expect(writes[0]).toEqual(setup);
});

test('an animation that never lets a frame end repeats the set-up too', async () => {
  const { bench, writes } = await drawFrame('clear_pixels()');
  const [setup] = writes;
  void bench.script.evaluateLine('while true\nscreen.clear_pixels()\nsleep(2ms)\nend');
  await bench.advanceBy(FRAME_MS);
  writes.length = 0;
  await bench.advanceBy(FRAME_MS);
  expect(writes).toContainEqual(setup);
});
