import type { CodedMessage, DeviceMessageCode, MessageParameters } from '@tinwire/protocol';

export function createMessage(
  code: DeviceMessageCode,
  parameters: MessageParameters = {},
): CodedMessage {
  return { code, parameters };
}

/** Refuses a request from the server. */
export class RequestError extends Error {
  constructor(
    readonly code: DeviceMessageCode,
    readonly parameters: MessageParameters = {},
  ) {
    super(`${code}: ${JSON.stringify(parameters)}`);
  }
}
