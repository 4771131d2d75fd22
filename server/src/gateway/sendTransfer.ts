import { hash, randomUUID } from 'node:crypto';
import { CHUNK_BYTES, type TransferTarget } from '@tinwire/protocol';
import { MINUTE_MS } from '../runtime/clock';
import type { DeviceGateway } from './deviceGateway';

/** The bytes in flight at a time: enough to hide the round trip, few enough for an ESP32-C3. */
const WINDOW_BYTES = 4 * CHUNK_BYTES;
/** A board erases flash before a transfer, and compiles or verifies after it. */
const SLOW_STEP_TIMEOUT_MS = MINUTE_MS;

interface Transfer {
  deviceId: string;
  target: TransferTarget;
  data: Buffer;
  /** Runs each time the board has confirmed more of `data`. Throwing aborts the transfer. */
  onProgress?: (sentBytes: number) => Promise<void> | void;
}

/** Sends `data` to a board in chunks. The target changes only if all of it arrives intact. */
export async function sendTransfer(gateway: DeviceGateway, transfer: Transfer): Promise<void> {
  const { deviceId, target, data, onProgress } = transfer;
  const transferId = randomUUID();

  async function sendChunks(startOffset: number, endOffset: number): Promise<void> {
    const responses = [];
    for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
      const chunk = data.toString('base64', offset, offset + CHUNK_BYTES);
      responses.push(
        gateway.sendRequest(deviceId, { type: 'transfer_chunk', transferId, offset, data: chunk }),
      );
    }
    await Promise.all(responses);
  }

  const sha256 = hash('sha256', data);
  await gateway.sendRequest(
    deviceId,
    { type: 'transfer_start', transferId, target, sizeBytes: data.length, sha256 },
    SLOW_STEP_TIMEOUT_MS,
  );
  try {
    for (let offset = 0; offset < data.length; offset += WINDOW_BYTES) {
      const endOffset = Math.min(offset + WINDOW_BYTES, data.length);
      await sendChunks(offset, endOffset);
      await onProgress?.(endOffset);
    }
  } catch (error) {
    gateway.sendFrame(deviceId, { type: 'transfer_abort', transferId, requestId: transferId });
    throw error;
  }
  await gateway.sendRequest(
    deviceId,
    { type: 'transfer_finish', transferId },
    SLOW_STEP_TIMEOUT_MS,
  );
}
