import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  FIRMWARE_INDEX_FILENAME,
  type FirmwareBuild,
  firmwareIndexSchema,
} from '@tinwire/protocol';
import { ApiError } from '../http/apiError';

/** The builds in FIRMWARE_DIRECTORY. It reads the index on each call, so a release needs no restart. */
export class FirmwareDirectory {
  constructor(private readonly path: string | undefined) {}

  async listBuilds(): Promise<FirmwareBuild[]> {
    const indexPath = this.path && join(this.path, FIRMWARE_INDEX_FILENAME);
    if (!indexPath || !existsSync(indexPath)) return [];
    return firmwareIndexSchema.parse(JSON.parse(await readFile(indexPath, 'utf8')));
  }

  /** Reads only files that the index names. */
  async readImage(filename: string): Promise<Buffer> {
    const images = (await this.listBuilds()).flatMap((build) => build.images);
    if (!this.path || !images.some((image) => image.filename === filename)) {
      throw new ApiError('not-found', `No firmware image named ${JSON.stringify(filename)}`);
    }
    return readFile(join(this.path, filename));
  }

  readAppImage({ name, images }: FirmwareBuild): Promise<Buffer> {
    const app = images.find(({ role }) => role === 'app');
    if (!app) throw new Error(`Build ${name} has no image with role "app"`);
    return this.readImage(app.filename);
  }
}
