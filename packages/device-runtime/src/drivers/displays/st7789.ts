import type { Driver, DriverOptions, MethodResult } from '../driver';
import type { DriverContext } from '../driverContext';
import { Canvas } from './canvas';
import { BLACK } from './color';
import { createDrawingMethods } from './drawingMethods';
import { St7789Panel } from './st7789Panel';

/** A frame is larger than the script heap, so every call draws straight to the display. */
export function createSt7789(
  options: DriverOptions<'st7789'>,
  context: DriverContext,
): Driver<'st7789'> {
  const panel = new St7789Panel(options, context);
  const canvas = new Canvas(panel);
  const methods = createDrawingMethods(canvas);
  const initialization = panel.initialize();
  let isOn = false;

  function turnOn(): void {
    if (isOn) return;
    canvas.fillAll(BLACK);
    panel.setOn(true);
    isOn = true;
  }

  function drawWhenOn<Values extends unknown[]>(draw: (...values: Values) => MethodResult) {
    return (...values: Values): MethodResult =>
      isOn ? draw(...values) : initialization.then(turnOn).then(() => draw(...values));
  }

  return {
    methods: {
      draw_text: drawWhenOn(methods.draw_text),
      draw_pixel: drawWhenOn(methods.draw_pixel),
      draw_line: drawWhenOn(methods.draw_line),
      draw_rectangle: drawWhenOn(methods.draw_rectangle),
      fill_color: drawWhenOn(methods.fill_color),
      clear_pixels: drawWhenOn(methods.clear_pixels),
    },
    enterSafeState() {
      if (isOn) panel.setOn(false);
      isOn = false;
    },
  };
}
