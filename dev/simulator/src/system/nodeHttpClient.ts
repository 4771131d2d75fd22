import type { HttpClient, HttpRequest, HttpResult } from '@tinwire/device-runtime';

export const nodeHttpClient: HttpClient = {
  async sendRequest(request) {
    const fetchRequest = createFetchRequest(request);
    if (!fetchRequest) return { failure: 'invalid-request' };
    const signal = AbortSignal.timeout(request.timeoutMs);
    try {
      return await readResponse(await fetch(fetchRequest, { signal }), request.maxResponseBytes);
    } catch {
      return { failure: signal.aborted ? 'timeout' : 'unreachable' };
    }
  },
};

function createFetchRequest({ url, method, headers, body }: HttpRequest): Request | null {
  try {
    return new Request(url, { method, headers, body });
  } catch {
    return null;
  }
}

async function readResponse(response: Response, maxResponseBytes: number): Promise<HttpResult> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxResponseBytes) return { failure: 'response-too-large' };
    chunks.push(chunk);
  }
  return { status: response.status, body: new TextDecoder().decode(Buffer.concat(chunks)) };
}
