import type { DeviceResponse } from '@tinwire/protocol';
import { CHUNK_BYTES } from '@tinwire/protocol/limits';
import { FileError, type System } from '../../hardware/system';
import type { ScriptInstaller } from '../deploy/scriptInstaller';
import type { TransferSink } from './transfers';
import type { UserFiles } from './userFiles';

const UPLOAD_PATH = '.upload';

/** The operations of the Files screen. */
export class FileManager {
  constructor(
    private readonly system: System,
    private readonly files: UserFiles,
    private readonly installer: ScriptInstaller,
  ) {}

  listFiles(): DeviceResponse['listing'] {
    const files = this.files.listEntries();
    const usedBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    return { files, usedBytes, totalBytes: usedBytes + this.files.getFreeBytes() };
  }

  readChunk(path: string, offset: number): DeviceResponse['chunk'] {
    this.checkPresent(path);
    const sizeBytes = this.files.getSize(path) ?? 0;
    const data = this.system.encoding.encodeBase64(this.files.read(path, offset, CHUNK_BYTES));
    const isLast = offset + CHUNK_BYTES >= sizeBytes;
    return { data, sizeBytes, sha256: isLast ? this.hashFile(path, sizeBytes) : undefined };
  }

  renameFile(path: string, newPath: string): void {
    this.checkPresent(path);
    if (newPath === path) return;
    this.checkAbsent(newPath);
    if (!this.installer.renameActiveScript(path, newPath)) this.files.rename(path, newPath);
  }

  deleteFile(path: string): void {
    this.checkPresent(path);
    this.files.remove(path);
  }

  openUploadSink(path: string, sizeBytes: number, overwrite: boolean): TransferSink {
    const disk = this.system.files;
    const checkTarget = (neededBytes: number) => {
      this.files.checkWritable(path, neededBytes);
      if (!overwrite) this.checkAbsent(path);
    };
    checkTarget(sizeBytes);
    disk.write(UPLOAD_PATH, new Uint8Array());
    return {
      write: (bytes) => disk.append(UPLOAD_PATH, bytes),
      commit: () => {
        // A script or a deploy may have taken the path during the upload.
        checkTarget(0);
        disk.rename(UPLOAD_PATH, path);
        this.files.setModifiedTime(path);
      },
      discard: () => this.removeUnfinishedUpload(),
    };
  }

  removeUnfinishedUpload(): void {
    this.system.files.remove(UPLOAD_PATH);
  }

  private checkPresent(path: string): void {
    if (this.files.getSize(path) === null) throw new FileError('file-not-found', path);
  }

  private checkAbsent(path: string): void {
    if (this.files.getSize(path) !== null) throw new FileError('file-exists', path);
  }

  private hashFile(path: string, sizeBytes: number): string {
    const hash = this.system.cryptography.createSha256();
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      hash.update(this.files.read(path, offset, CHUNK_BYTES));
      this.system.feedWatchdog();
    }
    return hash.getHexDigest();
  }
}
