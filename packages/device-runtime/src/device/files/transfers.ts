import type { DeviceRequest, TransferTarget } from '@tinwire/protocol';
import type { Sha256, System } from '../../hardware/system';
import { RequestError } from '../messages';

/** Where the bytes of a transfer go. Nothing that exists changes before `commit`. */
export interface TransferSink {
  write(bytes: Uint8Array): void;
  commit(): void;
  discard(): void;
}

export type TransferStart = Extract<DeviceRequest, { type: 'transfer_start' }>;

interface Transfer {
  start: TransferStart;
  sink: TransferSink;
  hash: Sha256;
  receivedBytes: number;
}

/** Receives files, scripts and firmware in chunks: at most one of each kind at a time. */
export class Transfers {
  private readonly transfers = new Map<TransferTarget['kind'], Transfer>();

  constructor(
    private readonly system: System,
    private readonly openSink: (start: TransferStart) => TransferSink,
  ) {}

  start(start: TransferStart): void {
    const previous = this.transfers.get(start.target.kind);
    if (previous) this.discard(previous);
    this.transfers.set(start.target.kind, {
      start,
      sink: this.openSink(start),
      hash: this.system.cryptography.createSha256(),
      receivedBytes: 0,
    });
  }

  writeChunk(transferId: string, offset: number, data: string): void {
    this.continueTransfer(transferId, (transfer) => {
      const bytes = this.system.encoding.decodeBase64(data);
      if (offset !== transfer.receivedBytes || offset + bytes.length > transfer.start.sizeBytes) {
        throw new RequestError('transfer-failed');
      }
      transfer.sink.write(bytes);
      transfer.hash.update(bytes);
      transfer.receivedBytes += bytes.length;
    });
  }

  finish(transferId: string): void {
    this.continueTransfer(transferId, ({ start, sink, hash }) => {
      if (hash.getHexDigest() !== start.sha256) throw new RequestError('transfer-failed');
      sink.commit();
      this.transfers.delete(start.target.kind);
    });
  }

  abort(transferId: string): void {
    const transfer = this.findTransfer(transferId);
    if (transfer) this.discard(transfer);
  }

  abortAll(): void {
    for (const transfer of this.transfers.values()) this.discard(transfer);
  }

  /** A step that fails ends the transfer and frees its space. */
  private continueTransfer(transferId: string, runStep: (transfer: Transfer) => void): void {
    const transfer = this.findTransfer(transferId);
    if (!transfer) throw new RequestError('transfer-failed');
    try {
      runStep(transfer);
    } catch (error) {
      this.discard(transfer);
      throw error;
    }
  }

  private findTransfer(transferId: string): Transfer | undefined {
    return [...this.transfers.values()].find(({ start }) => start.transferId === transferId);
  }

  private discard({ start, sink }: Transfer): void {
    this.transfers.delete(start.target.kind);
    sink.discard();
  }
}
