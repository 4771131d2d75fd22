import { BLACK, type Color } from './color';

export const PAGE_HEIGHT = 8;

/** One bit a pixel, in pages of eight rows. A byte is a column of a page, with bit 0 at the top. */
export class Bitmap {
  private readonly bytes: Uint8Array;

  constructor(
    private readonly width: number,
    height: number,
  ) {
    this.bytes = new Uint8Array((width * height) / PAGE_HEIGHT);
  }

  getBit(x: number, y: number): number {
    const byte = this.bytes[Math.floor(y / PAGE_HEIGHT) * this.width + x] ?? 0;
    return (byte >> (y % PAGE_HEIGHT)) & 1;
  }

  getPage(pageIndex: number): Uint8Array {
    return this.bytes.subarray(pageIndex * this.width, (pageIndex + 1) * this.width);
  }

  /** Every colour but black is lit. */
  fillRectangle(x: number, y: number, width: number, height: number, color: Color): void {
    const bottom = y + height;
    for (let pageTop = y - (y % PAGE_HEIGHT); pageTop < bottom; pageTop += PAGE_HEIGHT) {
      const mask = (1 << Math.min(PAGE_HEIGHT, bottom - pageTop)) - (1 << Math.max(0, y - pageTop));
      const start = (pageTop / PAGE_HEIGHT) * this.width + x;
      for (let offset = start; offset < start + width; offset++) {
        const byte = this.bytes[offset] ?? 0;
        this.bytes[offset] = color === BLACK ? byte & ~mask : byte | mask;
      }
    }
  }
}
