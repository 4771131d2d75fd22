import { countCharacters } from '@tinwire/language/board';
import type { FileEntry } from '@tinwire/protocol';
import {
  FORBIDDEN_FILE_NAME_PATTERN,
  MAX_FILE_COUNT,
  MAX_FILE_NAME_LENGTH,
} from '@tinwire/protocol/limits';
import { FileError, type FileSystem, type KeyValueStore } from '../../hardware/system';
import { StoredRecord } from '../storage/storedRecord';
import type { WallClock } from '../wallClock';

/** Space that user files leave free, so that a log which fills the disk cannot block a deploy. */
const DEPLOY_RESERVE_BYTES = 32 * 1024;

interface UserFilesOptions {
  disk: FileSystem;
  store: KeyValueStore;
  wallClock: Pick<WallClock, 'getTimestamp'>;
  getActiveScriptPath: () => string | null;
}

/** The files that scripts and the app see. The runtime's own files start with a dot. */
export class UserFiles implements FileSystem {
  private readonly disk: FileSystem;
  private readonly modifiedTimes: StoredRecord<[path: string, ts: number | null][]>;

  constructor(private readonly options: UserFilesOptions) {
    this.disk = options.disk;
    this.modifiedTimes = new StoredRecord(options.store, 'modifiedTimes');
  }

  listPaths(): string[] {
    return this.disk.listPaths().filter(isValidPath);
  }

  listEntries(): FileEntry[] {
    const times = new Map(this.modifiedTimes.get());
    return this.listPaths().map((path) => ({
      path,
      sizeBytes: this.disk.getSize(path) ?? 0,
      modifiedAt: times.get(path) ?? null,
    }));
  }

  getSize(path: string): number | null {
    checkPath(path);
    return this.disk.getSize(path);
  }

  read(path: string, offset?: number, length?: number): Uint8Array {
    checkPath(path);
    return this.disk.read(path, offset, length);
  }

  write(path: string, bytes: Uint8Array): void {
    this.checkWritable(path, bytes.length - (this.getSize(path) ?? 0));
    this.disk.write(path, bytes);
    this.setModifiedTime(path);
  }

  append(path: string, bytes: Uint8Array): void {
    this.checkWritable(path, bytes.length);
    this.disk.append(path, bytes);
    this.setModifiedTime(path);
  }

  rename(path: string, newPath: string): void {
    this.checkInactive(path);
    this.checkInactive(newPath);
    this.disk.rename(path, newPath);
    this.moveModifiedTime(path, newPath);
  }

  remove(path: string): void {
    this.checkInactive(path);
    this.disk.remove(path);
  }

  getFreeBytes(): number {
    return Math.max(0, this.disk.getFreeBytes() - DEPLOY_RESERVE_BYTES);
  }

  checkWritable(path: string, growthBytes: number): void {
    this.checkInactive(path);
    if (growthBytes > this.getFreeBytes()) throw new FileError('disk-full', path);
    if (this.disk.getSize(path) === null && this.listPaths().length >= MAX_FILE_COUNT) {
      throw new FileError('limit-reached', path);
    }
  }

  /** Also removes the times of files that no longer exist, whenever it records a new path. */
  setModifiedTime(path: string, ts = this.options.wallClock.getTimestamp()): void {
    let times = new Map(this.modifiedTimes.get());
    if (!times.has(path)) {
      const paths = this.disk.listPaths();
      times = new Map([...times].filter(([knownPath]) => paths.includes(knownPath)));
    }
    this.modifiedTimes.set([...times.set(path, ts)]);
  }

  moveModifiedTime(path: string, newPath: string): void {
    this.setModifiedTime(newPath, new Map(this.modifiedTimes.get()).get(path) ?? null);
  }

  private checkInactive(path: string): void {
    checkPath(path);
    if (path === this.options.getActiveScriptPath()) throw new FileError('script-active', path);
  }
}

function isValidPath(path: string): boolean {
  const hasValidLength = path.length > 0 && countCharacters(path) <= MAX_FILE_NAME_LENGTH;
  return hasValidLength && path === path.trim() && !FORBIDDEN_FILE_NAME_PATTERN.test(path);
}

export function checkPath(path: string): void {
  if (!isValidPath(path)) {
    throw new FileError('invalid-path', path.slice(0, 2 * MAX_FILE_NAME_LENGTH));
  }
}
