import { FileError, type FileSystem } from '@tinwire/device-runtime';
import type { Directory, FileMode } from 'embedded:storage/files';
import Modules from 'modules';
import { storage } from '../bindings';

export function mountFileSystem(): FileSystem {
  storage.registerFilePartition();
  // Importing the module mounts the partition, and formats it on the first boot.
  return new LittleFileSystem(Modules.importNow('embedded:storage/files') as Directory);
}

/** littlefs commits a file's new content atomically, and replaces the target of a rename likewise. */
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

  write(path: string, bytes: Uint8Array): void {
    this.writeAt(path, 'w', bytes, 0);
  }

  append(path: string, bytes: Uint8Array): void {
    const sizeBytes = this.getSize(path);
    if (sizeBytes === null) this.write(path, bytes);
    else this.writeAt(path, 'r+', bytes, sizeBytes);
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
    let file;
    try {
      file = this.root.openFile({ path, mode });
      file.write(bytes, offset);
      // `close` would hide a failure to commit.
      file.flush();
    } catch {
      // The SDK's errors carry no code. The runtime has already validated the path.
      throw new FileError('disk-full', path);
    } finally {
      file?.close();
    }
  }
}
