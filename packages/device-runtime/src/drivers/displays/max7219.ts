import { DeferredCall } from '../../hardware/deferredCall';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { Bitmap } from './bitmap';
import type { Surface } from './canvas';
import { createMatrixMethods } from './matrixMethods';

const FIRST_ROW_REGISTER = 0x01;
const DECODE_MODE_REGISTER = 0x09;
const INTENSITY_REGISTER = 0x0a;
const SCAN_LIMIT_REGISTER = 0x0b;
const SHUTDOWN_REGISTER = 0x0c;
const DISPLAY_TEST_REGISTER = 0x0f;

const CLOCK_FREQUENCY_HZ = 1_000_000;
const MAX_INTENSITY = 15;
const MODULE_SIZE = 8;

/** For the common FC-16 modules: a register is a row, bit 7 is on the left, and DIN on the right. */
export function createMax7219(
  options: DriverOptions<'max7219'>,
  context: DriverContext,
): Driver<'max7219'> {
  const device = context.addResource(
    options.bus.openDevice({ csPin: options.cs, frequencyHz: CLOCK_FREQUENCY_HZ, mode: 0 }),
  );
  const width = options.module_count * MODULE_SIZE;
  const bitmap = new Bitmap(width, MODULE_SIZE);
  let brightness = options.brightness;

  /** The first word is shifted through to the last chip, which is the leftmost module. */
  function writeRegister(register: number, getValue: (moduleIndex: number) => number): void {
    const bytes = new Uint8Array(options.module_count * 2);
    for (let index = 0; index < options.module_count; index++) {
      bytes.set([register, getValue(index)], index * 2);
    }
    device.write(bytes);
  }

  function getRowBits(moduleIndex: number, y: number): number {
    let bits = 0;
    for (let x = moduleIndex * MODULE_SIZE; x < (moduleIndex + 1) * MODULE_SIZE; x++) {
      const bit = options.flipped
        ? bitmap.getBit(width - 1 - x, MODULE_SIZE - 1 - y)
        : bitmap.getBit(x, y);
      bits = (bits << 1) | bit;
    }
    return bits;
  }

  // The chip cannot be read, so each frame repeats the set-up in case noise or a brownout changed it.
  function writeFrame(): void {
    writeRegister(DISPLAY_TEST_REGISTER, () => 0);
    writeRegister(DECODE_MODE_REGISTER, () => 0);
    writeRegister(SCAN_LIMIT_REGISTER, () => MODULE_SIZE - 1);
    writeRegister(INTENSITY_REGISTER, () => Math.round((brightness / 100) * MAX_INTENSITY));
    for (let y = 0; y < MODULE_SIZE; y++) {
      writeRegister(FIRST_ROW_REGISTER + y, (moduleIndex) => getRowBits(moduleIndex, y));
    }
    // Intensity 0 is still lit.
    writeRegister(SHUTDOWN_REGISTER, () => Number(brightness > 0));
  }

  const deferredFlush = new DeferredCall(context, writeFrame);
  const surface: Surface = {
    width,
    height: MODULE_SIZE,
    fillRectangle(...rectangle) {
      bitmap.fillRectangle(...rectangle);
      deferredFlush.schedule();
    },
  };
  const methods = createMatrixMethods(surface, context);

  return {
    methods: {
      ...methods,
      set_brightness(newBrightness) {
        brightness = newBrightness;
        deferredFlush.schedule();
      },
    },
    enterSafeState() {
      void methods.clear_pixels();
      writeFrame();
    },
  };
}
