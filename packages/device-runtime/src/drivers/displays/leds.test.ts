import { wirePeripherals } from '@tinwire/simulator';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

function wireLeds(declaration) {
  const bench = wirePeripherals(`leds = ${declaration}`);
  const frames = [];
  bench.io.attachPart('leds', {
    kind: 'pixels',
    pin: 4,
    receiveFrame: (bytes) => frames.push(bytes),
  });
  return { bench, frames };
}

async function getFrame(declaration, call) {
  const { bench, frames } = wireLeds(declaration);
  await bench.runLine(`leds.${call}`);
  return frames.at(-1);
}

function listLitIndexes(frame) {
  return [...new Set(frame.flatMap((byte, offset) => (byte > 0 ? Math.floor(offset / 3) : [])))];
}

describe('led_strip', () => {
  const RGB_PIXEL = 'led_strip(pin: 4, pixel_count: 1, brightness: 100, color_order: "RGB")';

  test('sends green, red and blue, as a WS2812 expects', async () => {
    const declaration = 'led_strip(pin: 4, pixel_count: 2, brightness: 100)';
    expect(await getFrame(declaration, 'draw_pixel(1, [1, 2, 3])')).toEqual([0, 0, 0, 2, 1, 3]);
  });

  test('starts at a fifth of full brightness', async () => {
    expect(await getFrame('led_strip(pin: 4, pixel_count: 1)', 'fill_color()')).toEqual([
      51, 51, 51,
    ]);
  });

  test('set_brightness changes what is already lit', async () => {
    const { bench, frames } = wireLeds(RGB_PIXEL);
    await bench.runLine('leds.fill_color([200, 0, 100])');
    await bench.runLine('leds.set_brightness(50)');
    expect(frames.at(-1)).toEqual([100, 0, 50]);
  });

  test.each(['"Magenta "', '"#FF00FF"', '"#f0f"', '0xFF00FF', '[255, 0, 255]'])(
    '%s is a colour',
    async (color) => {
      expect(await getFrame(RGB_PIXEL, `fill_color(${color})`)).toEqual([255, 0, 255]);
    },
  );

  test.each(['"mauve"', '"constructor"', '-1', '0x1000000', '[256, 0, 0]', '[1, 2]'])(
    '%s is not a colour',
    async (color) => {
      await expect(getFrame(RGB_PIXEL, `fill_color(${color})`)).rejects.toThrow('invalid-color');
    },
  );

  test('a rainbow spans the strip', async () => {
    const frame = await getFrame(RGB_PIXEL.replace('count: 1', 'count: 3'), 'fill_rainbow()');
    expect(frame).toEqual([255, 0, 0, 0, 255, 0, 0, 0, 255]);
  });

  test('a pixel beyond the end is ignored', async () => {
    expect(await getFrame(RGB_PIXEL, 'draw_pixel(1)')).toEqual([0, 0, 0]);
  });

  test('what one run draws goes out as one frame', async () => {
    const { bench, frames } = wireLeds(RGB_PIXEL);
    await bench.runLine('leds.fill_color("red")\nleds.fill_color("blue")');
    expect(frames).toEqual([[0, 0, 255]]);
  });

  test('Stop turns the pixels off', async () => {
    const { bench, frames } = wireLeds(RGB_PIXEL);
    await bench.runLine('leds.fill_color()');
    bench.script.stop();
    expect(frames.at(-1)).toEqual([0, 0, 0]);
  });
});

describe('led_matrix', () => {
  /** Shows only the top row of each glyph, which for "|" is its middle column. */
  const ONE_ROW = 'led_matrix(pin: 4, width: 9, height: 1)';
  const SCROLL_LINE = 'leds.scroll_text("|    ", scroll_speed: 10)';

  test.each([
    ['layout: "rows"', 5],
    ['layout: "zigzag_rows"', 6],
    ['layout: "columns"', 3],
    ['layout: "zigzag_columns"', 2],
    ['layout: "columns", flipped: true', 4],
  ])('with %s, (1, 1) of 4×2 is pixel %i', async (options, expected) => {
    const declaration = `led_matrix(pin: 4, width: 4, height: 2, ${options})`;
    expect(listLitIndexes(await getFrame(declaration, 'draw_pixel(1, 1)'))).toEqual([expected]);
  });

  test('text that fits is centred', async () => {
    expect(listLitIndexes(await getFrame(ONE_ROW, 'scroll_text("|")'))).toEqual([4]);
  });

  test('longer text enters from the right at scroll_speed', async () => {
    const { bench, frames } = wireLeds(ONE_ROW);
    await bench.runLine(SCROLL_LINE);
    await bench.advanceBy(450);
    expect(frames.flatMap(listLitIndexes)).toEqual([8, 7, 6]);
  });

  test('a later character crosses every column, also after the first has left', async () => {
    const { bench, frames } = wireLeds(ONE_ROW);
    await bench.runLine('leds.scroll_text("  |", scroll_speed: 10)');
    await bench.advanceBy(2_600);
    expect(frames.flatMap(listLitIndexes)).toEqual([8, 7, 6, 5, 4, 3, 2, 1, 0]);
  });

  test('scrolling a text of 8,000 characters allocates no buffer above 8,000 bytes', async () => {
    const { bench } = wireLeds(ONE_ROW);
    const lengths = [];
    class RecordedArray extends Uint8Array {
      constructor(...parameters) {
        super(...parameters);
        lengths.push(this.length);
      }
    }
    vi.stubGlobal('Uint8Array', RecordedArray);
    onTestFinished(() => vi.unstubAllGlobals());
    await bench.runLine(`leds.scroll_text("${'x'.repeat(8_000)}")`);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(8_000);
  });

  test('scrolling the same text again keeps its position', async () => {
    const { bench, frames } = wireLeds(ONE_ROW);
    await bench.runLine(`${SCROLL_LINE}\nsleep(250ms)\n${SCROLL_LINE}\nsleep(200ms)`);
    expect(frames.flatMap(listLitIndexes)).toEqual([8, 7, 6]);
  });

  test.each([
    ['clear_pixels', (bench) => bench.runLine('leds.clear_pixels()')],
    ['Stop', (bench) => bench.script.stop()],
  ])('%s ends the scrolling', async (_name, interrupt) => {
    const { bench, frames } = wireLeds(ONE_ROW);
    await bench.runLine(`${SCROLL_LINE}\nsleep(250ms)`);
    await interrupt(bench);
    await bench.advanceBy(200);
    expect(listLitIndexes(frames.at(-1))).toEqual([]);
  });
});
