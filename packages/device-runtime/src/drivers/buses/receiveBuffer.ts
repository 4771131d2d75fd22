export const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** Serial bytes that wait to be read. When it is full, the oldest are discarded. */
export class ReceiveBuffer {
  private readonly bytes: Uint8Array;
  private length = 0;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
  }

  appendByte(byte: number): void {
    if (this.length === this.bytes.length) this.discardOlderHalf();
    this.bytes[this.length++] = byte;
  }

  takeBytes(maxCount: number): Uint8Array {
    const taken = this.bytes.slice(0, Math.min(maxCount, this.length));
    this.bytes.copyWithin(0, taken.length, this.length);
    this.length -= taken.length;
    return taken;
  }

  /** Returns the oldest complete line without its line ending, or null when there is none. */
  takeLine(): Uint8Array | null {
    const endIndex = this.findLineFeed(0);
    if (endIndex === -1) return null;
    const line = this.takeBytes(endIndex + 1);
    return line.subarray(0, line[endIndex - 1] === CARRIAGE_RETURN ? endIndex - 1 : endIndex);
  }

  countLines(): number {
    let lineCount = 0;
    for (let index = this.findLineFeed(0); index !== -1; index = this.findLineFeed(index + 1)) {
      lineCount += 1;
    }
    return lineCount;
  }

  /** Returns -1 when no unread byte from `startIndex` on is a line feed. */
  private findLineFeed(startIndex: number): number {
    const index = this.bytes.indexOf(LINE_FEED, startIndex);
    return index < this.length ? index : -1;
  }

  /** Continues to the next line feed, if there is one, so that no partial line is read. */
  private discardOlderHalf(): void {
    const halfLength = Math.ceil(this.length / 2);
    this.takeBytes(Math.max(halfLength, this.findLineFeed(halfLength - 1) + 1));
  }
}
