import type { Encoding } from '@tinwire/device-runtime';
import TextDecoder from 'text/decoder';
import TextEncoder from 'text/encoder';

export const encoding = {
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes: Uint8Array | ArrayBuffer) => new TextDecoder().decode(bytes),
  encodeBase64: (bytes) => bytes.toBase64(),
  decodeBase64: (text) => Uint8Array.fromBase64(text),
} satisfies Encoding;
