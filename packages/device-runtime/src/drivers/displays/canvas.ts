import type { Color } from './color';
import { CELL_HEIGHT, CELL_WIDTH, renderText } from './font';

/** All that a display has to provide. */
export interface Surface {
  width: number;
  height: number;
  /** The rectangle is not empty, has integer coordinates and lies inside the surface. */
  fillRectangle(x: number, y: number, width: number, height: number, color: Color): void;
}

export interface TextStyle {
  size: number;
  color: Color;
  background: Color;
}

/** Shapes and text on a surface. Coordinates are rounded, and what falls outside is clipped. */
export class Canvas {
  constructor(private readonly surface: Surface) {}

  fillAll(color: Color): void {
    this.fillRectangle(0, 0, this.surface.width, this.surface.height, color);
  }

  fillRectangle(x: number, y: number, width: number, height: number, color: Color): void {
    const left = Math.max(0, Math.round(x));
    const top = Math.max(0, Math.round(y));
    const right = Math.min(this.surface.width, Math.round(x + width));
    const bottom = Math.min(this.surface.height, Math.round(y + height));
    if (left < right && top < bottom) {
      this.surface.fillRectangle(left, top, right - left, bottom - top, color);
    }
  }

  strokeRectangle(x: number, y: number, width: number, height: number, color: Color): void {
    if (width < 1 || height < 1) return;
    this.fillRectangle(x, y, width, 1, color);
    this.fillRectangle(x, y + height - 1, width, 1, color);
    this.fillRectangle(x, y, 1, height, color);
    this.fillRectangle(x + width - 1, y, 1, height, color);
  }

  drawLine(x: number, y: number, endX: number, endY: number, color: Color): void {
    const width = Math.abs(endX - x);
    const height = Math.abs(endY - y);
    if (width === 0 || height === 0) {
      this.fillRectangle(Math.min(x, endX), Math.min(y, endY), width + 1, height + 1, color);
      return;
    }
    const stepCount = Math.ceil(Math.max(width, height));
    for (let step = 0; step <= stepCount; step++) {
      const progress = step / stepCount;
      this.fillRectangle(x + (endX - x) * progress, y + (endY - y) * progress, 1, 1, color);
    }
  }

  /** A line feed starts a new line at `x`. */
  drawText(text: string, x: number, y: number, style: TextStyle): void {
    const lineHeight = CELL_HEIGHT * style.size;
    const lineCount = Math.max(0, Math.ceil((this.surface.height - y) / lineHeight));
    const cellCount = Math.max(0, Math.ceil((this.surface.width - x) / (CELL_WIDTH * style.size)));
    text.split('\n', lineCount).forEach((line, index) => {
      // An emoji takes two UTF-16 code units for one cell.
      const columns = renderText(line.slice(0, cellCount * 2));
      this.drawColumns(columns, x, y + index * lineHeight, style);
    });
  }

  /** Draws each pixel once, in vertical runs, so that a display without a buffer does not flicker. */
  drawColumns(columns: Uint8Array, x: number, y: number, style: TextStyle): void {
    const { size, color, background } = style;
    columns.forEach((bits, index) => {
      let runStart = 0;
      for (let row = 1; row <= CELL_HEIGHT; row++) {
        const runBit = (bits >> runStart) & 1;
        if (row < CELL_HEIGHT && ((bits >> row) & 1) === runBit) continue;
        const runColor = runBit ? color : background;
        this.fillRectangle(
          x + index * size,
          y + runStart * size,
          size,
          (row - runStart) * size,
          runColor,
        );
        runStart = row;
      }
    });
  }
}
