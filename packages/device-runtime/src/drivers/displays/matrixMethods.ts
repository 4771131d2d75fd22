import type { Driver } from '../driver';
import type { DriverContext } from '../driverContext';
import { Canvas, type Surface } from './canvas';
import { parseColor } from './color';
import { createDrawingMethods } from './drawingMethods';
import { TextScroller } from './textScroller';

/** The drawing methods and `scroll_text`. Anything else that is drawn ends the scrolling. */
export function createMatrixMethods(
  surface: Surface,
  context: DriverContext,
): Omit<Driver<'led_matrix'>['methods'], 'set_brightness'> {
  const scroller = new TextScroller(surface, context);
  const canvas = new Canvas({
    ...surface,
    fillRectangle(...rectangle) {
      scroller.stop();
      surface.fillRectangle(...rectangle);
    },
  });
  return {
    ...createDrawingMethods(canvas),
    scroll_text: (text, color, pixelsPerSecond) =>
      scroller.start({ text, color: parseColor(color), pixelsPerSecond }),
  };
}
