import type { Timer } from '../../hardware/system';
import type { DriverContext } from '../driverContext';
import { Canvas, type Surface } from './canvas';
import { BLACK, type Color } from './color';
import { CELL_HEIGHT, CELL_WIDTH, listGlyphIndexes, renderGlyphs } from './font';

interface ScrollSettings {
  text: string;
  color: Color;
  pixelsPerSecond: number;
}

/** Moves text from right to left in a loop. Text that fits is centred and does not move. */
export class TextScroller {
  private settings?: ScrollSettings;
  private timer?: Timer;

  constructor(
    private readonly surface: Surface,
    private readonly context: DriverContext,
  ) {}

  /** The same text keeps its position, so that a script can call this on every tick. */
  start(settings: ScrollSettings): void {
    if (settings.text !== this.settings?.text) this.stop();
    this.settings = settings;
    if (this.timer) return;

    const glyphIndexes = listGlyphIndexes(settings.text);
    const margin = this.surface.width - getTextWidth(glyphIndexes);
    if (margin >= 0) this.drawFrame(glyphIndexes, Math.floor(margin / 2), settings.color);
    else this.scrollFrom(glyphIndexes, this.surface.width - 1);
  }

  stop(): void {
    this.timer?.cancel();
    this.timer = undefined;
    this.settings = undefined;
  }

  private scrollFrom(glyphIndexes: Uint8Array, x: number): void {
    if (!this.settings) return;
    const nextX = x + getTextWidth(glyphIndexes) > 0 ? x - 1 : this.surface.width - 1;
    const stepMs = 1000 / this.settings.pixelsPerSecond;
    this.timer = this.context.setTimeout(() => this.scrollFrom(glyphIndexes, nextX), stepMs);
    this.drawFrame(glyphIndexes, x, this.settings.color);
  }

  /** Renders only the visible cells, because the columns of a long text would exceed the heap. */
  private drawFrame(glyphIndexes: Uint8Array, x: number, color: Color): void {
    const { width, height } = this.surface;
    const firstCellIndex = Math.max(0, Math.floor(-x / CELL_WIDTH));
    const endCellIndex = Math.ceil((width - x) / CELL_WIDTH);
    const columns = renderGlyphs(glyphIndexes.subarray(firstCellIndex, endCellIndex));
    const left = x + firstCellIndex * CELL_WIDTH;
    const top = Math.max(0, Math.floor((height - CELL_HEIGHT) / 2));
    const canvas = new Canvas(this.surface);
    canvas.fillAll(BLACK);
    canvas.drawColumns(columns, left, top, { size: 1, color, background: BLACK });
  }
}

/** Excludes the blank column after the last glyph. */
function getTextWidth(glyphIndexes: Uint8Array): number {
  return glyphIndexes.length * CELL_WIDTH - 1;
}
