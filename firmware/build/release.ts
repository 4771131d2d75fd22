import { hash, type KeyObject, sign } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { formatSignedMessage, type SignedFields } from '@tinwire/device-runtime';
import {
  type BuildName,
  FIRMWARE_INDEX_FILENAME,
  type FirmwareBuild,
  type FirmwareImage,
  firmwareIndexSchema,
} from '@tinwire/protocol';
import { getImageOffsets, IMAGE_ROLES } from './flashLayout';

export interface CompiledBuild {
  name: BuildName;
  version: string;
  images: Record<FirmwareImage['role'], Uint8Array>;
}

/** Returns the signature in base64. */
export function signImage(fields: SignedFields, key: KeyObject): string {
  const message = Buffer.from(formatSignedMessage(fields));
  return sign('sha256', message, { key, dsaEncoding: 'ieee-p1363' }).toString('base64');
}

/** Signs a build and adds it to the index in `directory`, in place of its previous version. */
export async function releaseBuild(
  directory: string,
  build: CompiledBuild,
  signingKey: KeyObject,
): Promise<FirmwareBuild> {
  const { name, version } = build;
  await mkdir(directory, { recursive: true });
  const images = await writeImages(directory, build);
  const sha256 = hash('sha256', build.images.app);
  const signature = signImage({ build: name, version, sha256 }, signingKey);
  const entry = { name, version, images, signature };
  await replaceIndexEntry(join(directory, FIRMWARE_INDEX_FILENAME), entry);
  return entry;
}

/** A file name includes the hash, so a release never changes a file that is being downloaded. */
function writeImages(
  directory: string,
  { name, version, images }: CompiledBuild,
): Promise<FirmwareImage[]> {
  const offsets = getImageOffsets(name);
  return Promise.all(
    IMAGE_ROLES.map(async (role) => {
      const bytes = images[role];
      const sha256 = hash('sha256', bytes);
      const filename = `${name}-${version}-${role}-${sha256.slice(0, 8)}.bin`;
      await writeFileAtomically(join(directory, filename), bytes);
      return { role, filename, offset: offsets[role], sizeBytes: bytes.length, sha256 };
    }),
  );
}

async function replaceIndexEntry(indexPath: string, entry: FirmwareBuild): Promise<void> {
  const json = existsSync(indexPath) ? await readFile(indexPath, 'utf8') : '[]';
  const otherEntries = firmwareIndexSchema
    .parse(JSON.parse(json))
    .filter(({ name }) => name !== entry.name);
  await writeFileAtomically(indexPath, JSON.stringify([...otherEntries, entry], null, 2));
}

async function writeFileAtomically(path: string, content: string | Uint8Array): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, path);
}
