import type { Uart } from '../../hardware/io';
import type { DriverContext } from '../driverContext';

const BLOCK_BYTES = 128;
/** With one more block, this stays well below the 1 KB that the firmware's UART buffers. */
const MAX_BACKLOG_BYTES = 256;
/** Includes the start bit and the stop bit. */
const BITS_PER_BYTE = 10;

/** Writes no faster than the UART sends, because a write to its full buffer blocks the whole board. */
export class PacedWriter {
  private readonly byteDurationMs: number;
  /** The uptime at which the UART will have sent all that it was given. */
  private idleAtMs = 0;
  private latestPendingWrite?: Promise<void>;

  constructor(
    private readonly uart: Uart,
    baudRate: number,
    private readonly context: DriverContext,
  ) {
    this.byteDurationMs = (BITS_PER_BYTE * 1000) / baudRate;
  }

  /** Returns a promise only if it has to wait. Writes keep their order. */
  writeBytes(bytes: Uint8Array): Promise<void> | undefined {
    const write = this.latestPendingWrite
      ? this.latestPendingWrite.then(() => this.writeBlocks(bytes))
      : this.writeBlocks(bytes);
    this.latestPendingWrite = write;
    return write?.finally(() => {
      if (this.latestPendingWrite === write) this.latestPendingWrite = undefined;
    });
  }

  private writeBlocks(bytes: Uint8Array): Promise<void> | undefined {
    for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
      const nowMs = this.context.getUptimeMs();
      const backlogMs = Math.max(0, this.idleAtMs - nowMs);
      if (backlogMs > MAX_BACKLOG_BYTES * this.byteDurationMs) {
        const remainingBytes = bytes.subarray(offset);
        return this.context.sleep(backlogMs / 2).then(() => this.writeBlocks(remainingBytes));
      }
      const block = bytes.subarray(offset, offset + BLOCK_BYTES);
      this.uart.write(block);
      this.idleAtMs = nowMs + backlogMs + block.length * this.byteDurationMs;
    }
    return undefined;
  }
}
