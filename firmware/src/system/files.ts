import { FileError, type FileSystem } from '@tinwire/device-runtime';
import type { Directory, FileMode } from 'embedded:storage/files';
import Modules from 'modules';
import { storage } from '../bindings';

/** The leading dot hides it from scripts and from the app. */
const TEMPORARY_PATH = '.write';

export function mountFileSystem(): FileSystem {
  storage.registerFilePartition();
  // Importing the module mounts the partition, and formats it on the first boot.
  return new LittleFileSystem(Modules.importNow('embedded:storage/files') as Directory);
}

/** Each change is atomic: after a failure or a power cut, a file has its old or its new content. */
class LittleFileSystem implements FileSystem {
  constructor(private readonly root: Directory) {}

  listPaths(): string[] {
    return [...this.root.scan('')];
  }

  getSize(path: string): number | null {
    return this.root.status(path).size ?? null;
  }

  read(path: string, offset = 0, length = Infinity): Uint8Array {
    const remainingBytes = Math.max(0, this.getExistingSize(path) - offset);
    const bytes = new Uint8Array(Math.min(length, remainingBytes));
    const file = this.root.openFile({ path, mode: 'r' });
    try {
      file.read(bytes, offset);
      return bytes;
    } finally {
      file.close();
    }
  }

  /** esp_littlefs commits the truncation of mode 'w' at once, so `path` is not opened with it. */
  write(path: string, bytes: Uint8Array): void {
    try {
      this.writeAt(TEMPORARY_PATH, 'w', bytes, 0);
      this.root.move(TEMPORARY_PATH, path);
    } catch {
      this.root.delete(TEMPORARY_PATH);
      throw createWriteError(path);
    }
  }

  append(path: string, bytes: Uint8Array): void {
    const sizeBytes = this.getSize(path);
    if (sizeBytes === null) return this.write(path, bytes);
    try {
      this.writeAt(path, 'r+', bytes, sizeBytes);
    } catch {
      throw createWriteError(path);
    }
  }

  rename(path: string, newPath: string): void {
    this.getExistingSize(path);
    this.root.move(path, newPath);
  }

  remove(path: string): void {
    this.root.delete(path);
  }

  getFreeBytes(): number {
    return storage.getFreeFileBytes();
  }

  private getExistingSize(path: string): number {
    const sizeBytes = this.getSize(path);
    if (sizeBytes === null) throw new FileError('file-not-found', path);
    return sizeBytes;
  }

  private writeAt(path: string, mode: FileMode, bytes: Uint8Array, offset: number): void {
    const file = this.root.openFile({ path, mode });
    try {
      file.write(bytes, offset);
      // `close` would hide a failure to commit.
      file.flush();
    } finally {
      file.close();
    }
  }
}

/** The SDK's errors carry no code, and the runtime has already validated `path`. */
function createWriteError(path: string): FileError {
  return new FileError('disk-full', path);
}
