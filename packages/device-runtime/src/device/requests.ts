import type { CodedMessage, DeviceRequest, DeviceResponse } from '@tinwire/protocol';
import { FileError } from '../hardware/system';
import { createMessage, RequestError } from './messages';
import type { Subsystems } from './subsystems';
import type { WallClock } from './wallClock';

const MAX_REASON_LENGTH = 200;

type ResponseBody = Pick<DeviceResponse, 'listing' | 'chunk' | 'error'>;

/** True for a command that a stalled connection delivered late. */
export function isExpired(wallClock: WallClock, command: { expiresAt: number }): boolean {
  return (wallClock.getTimestamp() ?? Infinity) > command.expiresAt;
}

export function answerRequest(subsystems: Subsystems, request: DeviceRequest): ResponseBody {
  if ('expiresAt' in request && isExpired(subsystems.wallClock, request)) {
    return { error: createMessage('device-timeout') };
  }
  try {
    return runRequest(subsystems, request) ?? {};
  } catch (error) {
    return { error: describeRequestError(error) };
  }
}

function runRequest(subsystems: Subsystems, request: DeviceRequest): ResponseBody | void {
  const { fileManager, transfers, supervisor } = subsystems;
  switch (request.type) {
    case 'file_list':
      return { listing: fileManager.listFiles() };
    case 'file_read':
      return { chunk: fileManager.readChunk(request.path, request.offset) };
    case 'file_rename':
      return fileManager.renameFile(request.path, request.newPath);
    case 'file_delete':
      return fileManager.deleteFile(request.path);
    case 'transfer_start':
      return transfers.start(request);
    case 'transfer_chunk':
      return transfers.writeChunk(request.transferId, request.offset, request.data);
    case 'transfer_finish':
      return transfers.finish(request.transferId);
    case 'transfer_abort':
      return transfers.abort(request.transferId);
    case 'evaluate':
      return void evaluateLine(subsystems, request.text);
    case 'restart_script':
      return supervisor.restartScript() ? {} : { error: createMessage('no-script') };
    case 'stop_script':
      return supervisor.stopScript();
    default:
      // A newer server may send a request that this firmware does not know.
      return { error: createMessage('unsupported-request') };
  }
}

async function evaluateLine({ process, terminal }: Subsystems, text: string): Promise<void> {
  const result = await process.evaluateLine(text);
  if ('error' in result) terminal.writeError(result.error);
  else if (result.text !== null) terminal.writeText(result.text);
}

function describeRequestError(error: unknown): CodedMessage {
  if (error instanceof RequestError) return createMessage(error.code, error.parameters);
  if (error instanceof FileError) {
    const code = error.code === 'file-not-found' ? 'not-found' : error.code;
    return { code, parameters: { path: error.path } };
  }
  return createMessage('internal-error', { reason: String(error).slice(0, MAX_REASON_LENGTH) });
}
