import { MAX_SCRIPT_BYTES } from '@tinwire/protocol';
import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';

/** In any encoding, this many bytes hold more text than the checker accepts. */
const MAX_READ_BYTES = 4 * MAX_SCRIPT_BYTES;

/** Keyed by byte order mark. Notepad and PowerShell write UTF-16. */
const UTF16_ENCODINGS: Readonly<Record<string, string>> = { fffe: 'utf-16le', feff: 'utf-16be' };

const READ_FAILURES: Readonly<Record<string, string>> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a directory, not a script',
  EACCES: 'is not readable: permission denied',
};

/** Throws an error that names `path` and why it cannot be a script. */
export async function readScriptFile(path: string): Promise<string> {
  const bytes = await readLeadingBytes(path);
  const encoding = UTF16_ENCODINGS[bytes.toString('hex', 0, 2)] ?? 'utf-8';
  const text = new TextDecoder(encoding).decode(bytes);
  if (text.includes('\0')) throw new Error(`${path} is a binary file, not a script`);
  const isComplete = bytes.length < MAX_READ_BYTES;
  if (encoding === 'utf-8' && isComplete && !isUtf8(bytes)) {
    throw new Error(`${path} must be saved as UTF-8`);
  }
  return text;
}

async function readLeadingBytes(path: string): Promise<Buffer> {
  // npm runs a script in the project's root, and puts the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  try {
    return await buffer(createReadStream(absolutePath, { end: MAX_READ_BYTES - 1 }));
  } catch (error) {
    const failure = READ_FAILURES[String((error as NodeJS.ErrnoException).code)];
    throw failure ? new Error(`${path} ${failure}`, { cause: error }) : error;
  }
}
