import { FileError, type FileSystem } from '@tinwire/device-runtime';

const DEFAULT_CAPACITY_BYTES = 1024 * 1024;

export class MemoryFileSystem implements FileSystem {
  constructor(
    private readonly contents = new Map<string, Uint8Array>(),
    private readonly capacityBytes = DEFAULT_CAPACITY_BYTES,
    /** Called after each atomic change. */
    private readonly onWrite?: () => void,
  ) {}

  listPaths(): string[] {
    return [...this.contents.keys()];
  }

  getSize(path: string): number | null {
    return this.contents.get(path)?.length ?? null;
  }

  read(path: string, offset = 0, length = Infinity): Uint8Array {
    const bytes = this.contents.get(path);
    if (!bytes) throw new FileError('file-not-found', path);
    return bytes.slice(offset, offset + length);
  }

  write(path: string, bytes: Uint8Array): void {
    const growthBytes = bytes.length - (this.getSize(path) ?? 0);
    if (growthBytes > this.getFreeBytes()) throw new FileError('disk-full', path);
    this.contents.set(path, new Uint8Array(bytes));
    this.onWrite?.();
  }

  append(path: string, bytes: Uint8Array): void {
    const existing = this.contents.get(path) ?? new Uint8Array();
    const joined = new Uint8Array(existing.length + bytes.length);
    joined.set(existing);
    joined.set(bytes, existing.length);
    this.write(path, joined);
  }

  rename(path: string, newPath: string): void {
    const bytes = this.read(path);
    this.contents.delete(path);
    this.contents.set(newPath, bytes);
    this.onWrite?.();
  }

  remove(path: string): void {
    if (this.contents.delete(path)) this.onWrite?.();
  }

  getFreeBytes(): number {
    const usedBytes = [...this.contents.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return this.capacityBytes - usedBytes;
  }
}
