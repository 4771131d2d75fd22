import type { UpdateSlots } from '@tinwire/device-runtime';
import flash from 'embedded:storage/flash';
import update, { type Update } from 'embedded:update';
import { system } from '../bindings';

export class OtaSlots implements UpdateSlots {
  private readonly partition = flash.open({ path: 'nextota' });
  private writer: Update | null = null;

  getSlotSizeBytes(): number {
    return this.partition.status().size;
  }

  /** Sectors are erased as they are written, so this does not pause the script. */
  beginWrite(): void {
    this.writer = update.open({ partition: this.partition });
  }

  write(bytes: Uint8Array): void {
    this.getWriter().write(bytes);
  }

  abortWrite(): void {
    this.writer?.close();
    this.writer = null;
  }

  activate(): boolean {
    const writer = this.getWriter();
    try {
      writer.complete();
      return true;
    } catch {
      return false;
    }
  }

  isAwaitingConfirmation(): boolean {
    return system.isSlotPending();
  }

  confirm(): void {
    system.confirmSlot();
  }

  private getWriter(): Update {
    if (!this.writer) throw new Error('beginWrite has not been called');
    return this.writer;
  }
}
