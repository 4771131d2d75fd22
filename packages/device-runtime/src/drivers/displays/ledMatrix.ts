import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import type { Surface } from './canvas';
import { createMatrixMethods } from './matrixMethods';
import { PixelChain } from './pixelChain';

type MatrixOptions = DriverOptions<'led_matrix'>;

/** The chain starts at the top left. In a zigzag layout every second line runs backward. */
function getPixelIndex(
  { width, height, layout, flipped }: MatrixOptions,
  x: number,
  y: number,
): number {
  const column = flipped ? width - 1 - x : x;
  const row = flipped ? height - 1 - y : y;
  switch (layout) {
    case 'columns':
      return column * height + row;
    case 'rows':
      return row * width + column;
    case 'zigzag_columns':
      return column * height + (column % 2 === 0 ? row : height - 1 - row);
    case 'zigzag_rows':
      return row * width + (row % 2 === 0 ? column : width - 1 - column);
  }
}

export function createLedMatrix(
  options: MatrixOptions,
  context: DriverContext,
): Driver<'led_matrix'> {
  const pixelCount = options.width * options.height;
  const chain = new PixelChain({ ...options, pixel_count: pixelCount }, context);
  const surface: Surface = {
    width: options.width,
    height: options.height,
    fillRectangle(left, top, width, height, color) {
      if (width * height === pixelCount) return chain.fillAll(color);
      for (let y = top; y < top + height; y++) {
        for (let x = left; x < left + width; x++) {
          chain.setPixel(getPixelIndex(options, x, y), color);
        }
      }
    },
  };
  const methods = createMatrixMethods(surface, context);

  return {
    methods: { ...methods, set_brightness: (brightness) => chain.setBrightness(brightness) },
    enterSafeState() {
      void methods.clear_pixels();
      chain.flush();
    },
  };
}
