import type { DeviceResponse, ErrorCode } from '@tinwire/protocol';

export function createErrorResponse(requestId: string, code: ErrorCode): DeviceResponse {
  return { type: 'response', requestId, error: { code, parameters: {} } };
}

/** Matches responses to requests. A failure resolves as a response that has an `error`. */
export class PendingRequests {
  private readonly resolvers = new Map<string, (response: DeviceResponse) => void>();

  async waitForResponse(requestId: string, timeoutMs: number): Promise<DeviceResponse> {
    const timeoutResponse = createErrorResponse(requestId, 'device-timeout');
    const timer = setTimeout(() => this.resolve(timeoutResponse), timeoutMs);
    const response = await new Promise<DeviceResponse>((resolve) => {
      this.resolvers.set(requestId, resolve);
    });
    clearTimeout(timer);
    this.resolvers.delete(requestId);
    return response;
  }

  resolve(response: DeviceResponse): void {
    this.resolvers.get(response.requestId)?.(response);
  }

  failAll(code: ErrorCode): void {
    for (const requestId of this.resolvers.keys()) {
      this.resolve(createErrorResponse(requestId, code));
    }
  }
}
