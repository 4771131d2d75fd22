export const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** Serial bytes that wait to be read. When it is full, the older half is discarded. */
export class ReceiveBuffer {
  private readonly bytes: Uint8Array;
  private length = 0;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
  }

  appendByte(byte: number): void {
    if (this.length === this.bytes.length) this.takeBytes(Math.ceil(this.length / 2));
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
    const endIndex = this.bytes.subarray(0, this.length).indexOf(LINE_FEED);
    if (endIndex === -1) return null;
    const line = this.takeBytes(endIndex + 1);
    return line.subarray(0, line[endIndex - 1] === CARRIAGE_RETURN ? endIndex - 1 : endIndex);
  }
}
