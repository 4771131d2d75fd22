import type { UpdateSlots } from '@tinwire/device-runtime';
import { parseSimulatedImage, type SimulatedFirmware } from './simulatedImage';

const SLOT_SIZE_BYTES = 0x1c0000;

export interface SlotContents {
  confirmed: SimulatedFirmware;
  candidate: { firmware: SimulatedFirmware; hasBooted: boolean } | null;
}

/** Follows ESP-IDF's bootloader: an unconfirmed image gets exactly one boot. */
export function selectBootFirmware(slots: SlotContents): SimulatedFirmware {
  if (slots.candidate?.hasBooted) slots.candidate = null;
  if (!slots.candidate) return slots.confirmed;
  slots.candidate.hasBooted = true;
  return slots.candidate.firmware;
}

export class SimulatedSlots implements UpdateSlots {
  private chunks: Uint8Array[] = [];

  constructor(
    private readonly slots: SlotContents,
    private readonly onWrite: () => void,
  ) {}

  getSlotSizeBytes(): number {
    return SLOT_SIZE_BYTES;
  }

  beginWrite(): void {
    this.chunks = [];
    this.onWrite();
  }

  write(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.onWrite();
  }

  abortWrite(): void {
    this.chunks = [];
  }

  activate(): boolean {
    const firmware = parseSimulatedImage(Buffer.concat(this.chunks));
    if (!firmware) return false;
    this.slots.candidate = { firmware, hasBooted: false };
    this.onWrite();
    return true;
  }

  isAwaitingConfirmation(): boolean {
    return this.slots.candidate?.hasBooted === true;
  }

  confirm(): void {
    this.slots.confirmed = this.slots.candidate?.firmware ?? this.slots.confirmed;
    this.slots.candidate = null;
    this.onWrite();
  }
}
