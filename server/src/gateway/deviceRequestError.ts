import {
  ERROR_STATUSES,
  type CodedMessage,
  type DeviceRequest,
  type ErrorCode,
} from '@tinwire/protocol';
import { ApiError } from '../http/apiError';

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

/** A failed request. `code` is `transfer-failed` when the board's own code is no REST code. */
export class DeviceRequestError extends ApiError {
  constructor(
    request: DeviceRequest,
    readonly deviceError: CodedMessage,
  ) {
    const { code } = deviceError;
    super(isErrorCode(code) ? code : 'transfer-failed', `${request.type} failed: ${code}`);
  }
}
