import { isUtf8 } from 'node:buffer';
import { hash } from 'node:crypto';
import { MAX_SCRIPT_BYTES } from '@tinwire/protocol';
import type { DeviceGateway } from '../gateway/deviceGateway';
import { ApiError } from '../http/apiError';

interface FileReference {
  deviceId: string;
  path: string;
}

/** Reads a whole file from the board and verifies its SHA-256. */
export async function readFile(
  gateway: DeviceGateway,
  { deviceId, path }: FileReference,
  maxBytes: number,
): Promise<Buffer> {
  const parts: Buffer[] = [];
  let offset = 0;
  for (;;) {
    const { chunk } = await gateway.sendRequest(deviceId, { type: 'file_read', path, offset });
    if (!chunk?.data && !chunk?.sha256) {
      throw new ApiError('transfer-failed', `file_read returned no data at offset ${offset}`);
    }
    const part = Buffer.from(chunk.data, 'base64');
    parts.push(part);
    offset += part.length;
    if (Math.max(chunk.sizeBytes, offset) > maxBytes) {
      throw new ApiError('too-large', `${path} is larger than ${maxBytes} bytes`);
    }
    if (chunk.sha256) return verifyContent(path, Buffer.concat(parts), chunk.sha256);
  }
}

function verifyContent(path: string, content: Buffer, sha256: string): Buffer {
  if (hash('sha256', content) !== sha256) {
    throw new ApiError('transfer-failed', `${path} changed while it was read`);
  }
  return content;
}

export async function readTextFile(gateway: DeviceGateway, file: FileReference): Promise<string> {
  const content = await readFile(gateway, file, MAX_SCRIPT_BYTES);
  if (!isUtf8(content) || content.includes(0)) {
    throw new ApiError('not-text', `${file.path} is not UTF-8 text`);
  }
  return content.toString();
}
