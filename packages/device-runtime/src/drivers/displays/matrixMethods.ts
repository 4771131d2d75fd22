import type { Timer } from '../../hardware/system';
import type { Driver } from '../driver';
import type { DriverContext } from '../driverContext';
import { Canvas, type Surface } from './canvas';
import { BLACK, type Color, parseColor } from './color';
import { createDrawingMethods } from './drawingMethods';
import { CELL_HEIGHT, renderText } from './font';

interface Marquee {
  text: string;
  color: Color;
  pixelsPerSecond: number;
}

/** Moves text from right to left, over and over. Text that fits is centred and stands still. */
class TextScroller {
  private marquee?: Marquee;
  private timer?: Timer;

  constructor(
    private readonly surface: Surface,
    private readonly context: DriverContext,
  ) {}

  /** The same text keeps its position, so that a script can call this on every tick. */
  start(marquee: Marquee): void {
    const isSameText = marquee.text === this.marquee?.text;
    if (!isSameText) this.stop();
    this.marquee = marquee;
    if (this.timer) return;

    const columns = renderText(marquee.text).subarray(0, -1);
    const margin = this.surface.width - columns.length;
    if (margin >= 0) this.drawFrame(columns, Math.floor(margin / 2), marquee.color);
    else this.scrollFrom(columns, this.surface.width - 1);
  }

  stop(): void {
    this.timer?.cancel();
    this.timer = undefined;
    this.marquee = undefined;
  }

  private scrollFrom(columns: Uint8Array, x: number): void {
    if (!this.marquee) return;
    const nextX = x + columns.length > 0 ? x - 1 : this.surface.width - 1;
    const stepMs = 1000 / this.marquee.pixelsPerSecond;
    this.timer = this.context.setTimeout(() => this.scrollFrom(columns, nextX), stepMs);
    this.drawFrame(columns, x, this.marquee.color);
  }

  private drawFrame(columns: Uint8Array, x: number, color: Color): void {
    const canvas = new Canvas(this.surface);
    const visibleColumns = columns.subarray(Math.max(0, -x), this.surface.width - x);
    const y = Math.max(0, Math.floor((this.surface.height - CELL_HEIGHT) / 2));
    canvas.fillAll(BLACK);
    canvas.drawColumns(visibleColumns, Math.max(0, x), y, { size: 1, color, background: BLACK });
  }
}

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
