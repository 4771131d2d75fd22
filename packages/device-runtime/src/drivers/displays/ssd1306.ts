import type { Timer } from '../../hardware/system';
import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { Bitmap, PAGE_HEIGHT } from './bitmap';
import { Canvas } from './canvas';
import { BLACK } from './color';
import { createDrawingMethods } from './drawingMethods';

const WIDTH = 128;
const DEFAULT_BRIGHTNESS = 50;

// The first byte of a transfer says what follows.
const COMMAND_STREAM = 0x00;
const DATA_STREAM = 0x40;

const SET_COLUMN_RANGE = 0x21;
const SET_PAGE_RANGE = 0x22;
const DISPLAY_OFF = 0xae;
const DISPLAY_ON = 0xaf;

function listSetupCommands(
  { height, flipped }: DriverOptions<'ssd1306'>,
  brightness: number,
): number[] {
  return [
    [0xa8, height - 1], // Multiplex ratio
    [0xda, height === 64 ? 0x12 : 0x02], // Alternative or sequential COM pins
    flipped ? [0xa0, 0xc0] : [0xa1, 0xc8], // Segment remap and COM scan direction
    [0x81, Math.round((brightness / 100) * 0xff)], // Contrast
    [0x20, 0x00], // Horizontal addressing
    [0x8d, 0x14], // Charge pump on
  ].flat();
}

export function createSsd1306(
  options: DriverOptions<'ssd1306'>,
  context: DriverContext,
): Driver<'ssd1306'> {
  const { bus, address, height } = options;
  const device = new I2cDevice(options, context);
  const bitmap = new Bitmap(WIDTH, height);
  const pageCount = height / PAGE_HEIGHT;
  let brightness = DEFAULT_BRIGHTNESS;
  let pendingPageCount = 0;
  let flushTimer: Timer | undefined;

  /** Has no caller to fail, so it ignores a missing part. The next frame reports it. */
  function writeUnchecked(stream: number, payload: ArrayLike<number>): void {
    const bytes = new Uint8Array(payload.length + 1);
    bytes[0] = stream;
    bytes.set(payload, 1);
    bus.transfer(address, bytes, 0);
  }

  // A frame takes about 100 ms at 100 kHz, so other tasks run between its pages.
  function flushPage(pageIndex: number): void {
    writeUnchecked(COMMAND_STREAM, [
      SET_COLUMN_RANGE,
      0,
      WIDTH - 1,
      SET_PAGE_RANGE,
      pageIndex,
      pageIndex,
    ]);
    writeUnchecked(DATA_STREAM, bitmap.getPage(pageIndex));
    pendingPageCount--;
    const nextIndex = (pageIndex + 1) % pageCount;
    if (nextIndex === 0) finishFrame();
    flushTimer =
      pendingPageCount > 0 ? context.setTimeout(() => flushPage(nextIndex), 0) : undefined;
  }

  function finishFrame(): void {
    writeUnchecked(COMMAND_STREAM, [brightness > 0 ? DISPLAY_ON : DISPLAY_OFF]);
    // During an animation the next frame follows without a set-up from `requestFlush`.
    if (pendingPageCount > 0) {
      writeUnchecked(COMMAND_STREAM, listSetupCommands(options, brightness));
    }
  }

  // Each frame repeats the set-up, so that a display which is plugged in again recovers.
  function requestFlush(): void {
    pendingPageCount = pageCount;
    if (flushTimer) return;
    sendSetup();
    flushTimer = context.setTimeout(() => flushPage(0), 0);
  }

  function sendSetup(): void {
    device.write([COMMAND_STREAM, ...listSetupCommands(options, brightness)]);
  }

  const canvas = new Canvas({
    width: WIDTH,
    height,
    fillRectangle(...rectangle) {
      bitmap.fillRectangle(...rectangle);
      requestFlush();
    },
  });

  return {
    methods: {
      ...createDrawingMethods(canvas),
      set_brightness(newBrightness) {
        brightness = newBrightness;
        sendSetup();
        requestFlush();
      },
    },
    enterSafeState() {
      flushTimer?.cancel();
      flushTimer = undefined;
      bitmap.fillRectangle(0, 0, WIDTH, height, BLACK);
      writeUnchecked(COMMAND_STREAM, [DISPLAY_OFF]);
    },
  };
}
