import { wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const DC_PIN = 9;
const [SWRESET, SLPOUT, DISPOFF, CASET, RASET, RAMWR, MADCTL] = [
  0x01, 0x11, 0x28, 0x2a, 0x2b, 0x2c, 0x36,
];

/** Decodes the bus as the controller does: a byte sent while D/C is low starts a command. */
async function drawOnPanel(call, options = '') {
  const bench = wirePeripherals(
    'bus = spi(sck: 12, mosi: 11)',
    `screen = st7789(bus: bus, dc: ${DC_PIN}, cs: 10${options})`,
  );
  const commands = [];
  const transfer = (bytes) => {
    if (bench.io.getPinLevel(DC_PIN) === 1) commands.at(-1).data.push(...bytes);
    else commands.push({ code: bytes[0], data: [], uptimeMs: bench.clock.getUptimeMs() });
    return [];
  };
  bench.io.attachPart('screen', { kind: 'spi', pin: 10, transfer });
  await bench.runLine(`screen.${call}`);
  const findCommand = (code) => commands.findLast((command) => command.code === code);
  return { bench, commands, findCommand };
}

test('the panel gets 120 ms between its reset and leaving sleep', async () => {
  const { findCommand } = await drawOnPanel('clear_pixels()');
  expect(findCommand(SLPOUT).uptimeMs - findCommand(SWRESET).uptimeMs).toBeGreaterThanOrEqual(120);
});

test('a rectangle is a window with inclusive ends', async () => {
  const { commands } = await drawOnPanel(
    'draw_rectangle(10, 250, 3, 20, filled: true)',
    ', height: 320',
  );
  expect(commands.slice(-3)).toMatchObject([
    { code: CASET, data: [0, 10, 0, 12] },
    { code: RASET, data: [0, 250, 1, 13] },
    { code: RAMWR, data: Array(3 * 20 * 2).fill(0xff) },
  ]);
});

test.each([
  ['red', [0xf8, 0x00]],
  ['green', [0x07, 0xe0]],
  ['blue', [0x00, 0x1f]],
])('%s is sent as big-endian RGB565', async (color, expected) => {
  const { findCommand } = await drawOnPanel(`draw_pixel(0, 0, "${color}")`);
  expect(findCommand(RAMWR).data).toEqual(expected);
});

test('fill_color writes each pixel once', async () => {
  const { findCommand } = await drawOnPanel('fill_color("red")');
  expect(findCommand(RAMWR).data).toHaveLength(240 * 240 * 2);
});

test.each([
  ['rotation: 0', 0x00, 0, 0],
  ['rotation: 180', 0xc0, 0, 80],
  ['rotation: 270', 0xa0, 80, 0],
  ['width: 135', 0x00, 52, 40],
  ['width: 135, rotation: 90', 0x60, 40, 53],
])('a panel with %s has MADCTL %i and its origin at (%i, %i)', async (options, ...expected) => {
  const { findCommand } = await drawOnPanel('draw_pixel(0, 0)', `, ${options}`);
  const [access, columns, rows] = [MADCTL, CASET, RASET].map((code) => findCommand(code).data);
  expect([access[0], columns[1], rows[1]]).toEqual(expected);
});

test('Stop turns the display off', async () => {
  const { bench, commands } = await drawOnPanel('fill_color()');
  bench.script.stop();
  expect(commands.at(-1).code).toBe(DISPOFF);
});

test('Stop turns the backlight off', async () => {
  const { bench } = await drawOnPanel('fill_color()', ', backlight: 7');
  bench.script.stop();
  expect(bench.getEvents('pin').map(({ level }) => level)).toEqual([0, 1, 0]);
});
