import { isScriptFilename } from '@tinwire/editor';

export type FileKind = 'script' | 'picture' | 'audio' | 'text' | 'other';

const MIME_TYPES: Record<FileKind, string> = {
  script: 'text/plain',
  picture: 'image/jpeg',
  audio: 'audio/wav',
  text: 'text/plain',
  other: 'application/octet-stream',
};

export function getFileKind(path: string): FileKind {
  if (isScriptFilename(path)) return 'script';
  if (/\.jpe?g$/i.test(path)) return 'picture';
  if (/\.wav$/i.test(path)) return 'audio';
  return /\.(txt|csv|log|json|md)$/i.test(path) ? 'text' : 'other';
}

export function getMimeType(path: string): string {
  return MIME_TYPES[getFileKind(path)];
}

/** Returns null for `bytes` that are not UTF-8 text. */
export function decodeText(bytes: Uint8Array): string | null {
  if (bytes.includes(0)) return null;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** A very long line becomes several rows, because a phone lays out each row as a whole. */
export function splitRows(text: string): string[] {
  return text.split(/\r\n?|\n/).flatMap((line) => line.match(/.{1,2000}/gsu) ?? '');
}

export function createJpegUri(bytes: Uint8Array): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binary)}`;
}
