import type { System } from '../../hardware/system';
import { compileScript } from '../../script/compileScript';
import { createMessage } from '../messages';

/** Compiling holds the file's bytes, its text and the bytecode at once. */
const MEMORY_PER_SOURCE_BYTE = 3;

export function compileFile(system: System, path: string): ReturnType<typeof compileScript> {
  const sizeBytes = system.files.getSize(path) ?? 0;
  if (sizeBytes * MEMORY_PER_SOURCE_BYTE > system.getFreeMemoryBytes()) {
    return { error: createMessage('script-exceeds-memory') };
  }
  return compileScript(system.encoding.decodeUtf8(system.files.read(path)));
}
