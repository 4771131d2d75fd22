import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { BLACK, convertHueToColor, parseColor } from './color';
import { PixelChain } from './pixelChain';

export function createLedStrip(
  options: DriverOptions<'led_strip'>,
  context: DriverContext,
): Driver<'led_strip'> {
  const chain = new PixelChain(options, context);

  function fillRainbow(firstHue: number): void {
    for (let index = 0; index < options.pixel_count; index++) {
      chain.setPixel(index, convertHueToColor(firstHue + (360 * index) / options.pixel_count));
    }
  }

  return {
    methods: {
      fill_color: (color) => chain.fillAll(parseColor(color)),
      clear_pixels: () => chain.fillAll(BLACK),
      fill_rainbow: fillRainbow,
      draw_pixel: (index, color) => chain.setPixel(Math.round(index), parseColor(color)),
      set_brightness: (brightness) => chain.setBrightness(brightness),
    },
    enterSafeState() {
      chain.fillAll(BLACK);
      chain.flush();
    },
  };
}
