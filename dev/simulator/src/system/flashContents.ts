import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { SlotContents } from './simulatedSlots';

const FILE_NAME = 'flash.bin';

/** Everything that a simulated board keeps without power. */
export interface FlashContents {
  files: Map<string, Uint8Array>;
  values: Map<string, string>;
  slots: SlotContents;
}

export function loadFlash(directory: string): FlashContents | null {
  const path = join(directory, FILE_NAME);
  return existsSync(path) ? (deserialize(readFileSync(path)) as FlashContents) : null;
}

export function saveFlash(directory: string, flash: FlashContents): void {
  const path = join(directory, FILE_NAME);
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${path}.tmp`, serialize(flash));
  renameSync(`${path}.tmp`, path);
}
