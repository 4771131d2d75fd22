import type { Encoding } from '@tinwire/device-runtime';

export const nodeEncoding: Encoding = {
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
  encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
  decodeBase64: (text) => new Uint8Array(Buffer.from(text, 'base64')),
};
