import type { Driver } from '../driver';
import type { Canvas } from './canvas';
import { BLACK, parseColor } from './color';

/** The methods that every two-dimensional display has. */
export function createDrawingMethods(canvas: Canvas): Driver<'st7789'>['methods'] {
  return {
    draw_text: (text, x, y, size, color, background) =>
      canvas.drawText(text, x, y, {
        size,
        color: parseColor(color),
        background: parseColor(background),
      }),
    draw_pixel: (x, y, color) => canvas.fillRectangle(x, y, 1, 1, parseColor(color)),
    draw_line: (x, y, endX, endY, color) => canvas.drawLine(x, y, endX, endY, parseColor(color)),
    draw_rectangle: (x, y, width, height, color, isFilled) =>
      isFilled
        ? canvas.fillRectangle(x, y, width, height, parseColor(color))
        : canvas.strokeRectangle(x, y, width, height, parseColor(color)),
    fill_color: (color) => canvas.fillAll(parseColor(color)),
    clear_pixels: () => canvas.fillAll(BLACK),
  };
}
