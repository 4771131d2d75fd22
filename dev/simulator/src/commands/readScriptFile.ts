import { MAX_SCRIPT_BYTES } from '@tinwire/protocol';
import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';

const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

const READ_FAILURES: Readonly<Record<string, string>> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a directory, not a script',
  EACCES: 'is not readable: permission denied',
};

/**
 * Throws an error that names `path` and why it cannot be a script. It reads only one byte past the
 * size limit, which is enough for the checker to refuse the text.
 */
export async function readScriptFile(path: string): Promise<string> {
  const bytes = await readLeadingBytes(path, MAX_SCRIPT_BYTES + 1);
  const isTruncated = bytes.length > MAX_SCRIPT_BYTES;
  if (UTF16_BYTE_ORDER_MARKS.includes(bytes.toString('hex', 0, 2))) {
    throw new Error(`${path} is encoded as UTF-16; save it as UTF-8`);
  }
  if (bytes.includes(0)) throw new Error(`${path} is a binary file, not a script`);
  if (!isTruncated && !isUtf8(bytes))
    throw new Error(`${path} is not valid UTF-8; save it as UTF-8`);
  return bytes.toString();
}

async function readLeadingBytes(path: string, byteCount: number): Promise<Buffer> {
  // npm runs a command in the repository's root, and `INIT_CWD` is the caller's directory.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  try {
    return await buffer(createReadStream(absolutePath, { end: byteCount - 1 }));
  } catch (error) {
    const failure = READ_FAILURES[String((error as NodeJS.ErrnoException).code)];
    throw failure ? new Error(`${path} ${failure}`, { cause: error }) : error;
  }
}
