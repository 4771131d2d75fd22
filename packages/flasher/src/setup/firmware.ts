import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Api } from '@tinwire/client';
import type { BuildName, Chip, FirmwareBuild, FirmwareImage } from '@tinwire/protocol';
import type { DetectedBoard, DownloadedBuild, DownloadedImage } from '../flasher';
import { FlashError } from '../flashError';

/** Every build's partition table spans this much. */
const MIN_FLASH_MB = 4;

const BUILD_NAMES_BY_CHIP: Record<Exclude<Chip, 'S3'>, BuildName> = {
  CLASSIC: 'classic',
  S3_NOPSRAM: 's3-nopsram',
  C3: 'c3',
  C6: 'c6',
  P4: 'p4',
};

/** An S3 does not boot with the build for the other PSRAM mode. */
function getBuildName({ chip, psramMode }: DetectedBoard): BuildName {
  if (chip !== 'S3') return BUILD_NAMES_BY_CHIP[chip];
  return psramMode === 'octal' ? 's3-octal' : 's3-quad';
}

export function selectBuild(board: DetectedBoard, builds: FirmwareBuild[]): FirmwareBuild {
  if (board.flashMb < MIN_FLASH_MB) throw new FlashError('flash-too-small');
  const build = builds.find(({ name }) => name === getBuildName(board));
  if (!build) throw new FlashError('no-firmware');
  return build;
}

async function downloadImage(api: Api, image: FirmwareImage): Promise<DownloadedImage> {
  const data = await api.download('downloadFirmwareImage', {
    params: { filename: image.filename },
  });
  if (bytesToHex(sha256(data)) !== image.sha256) throw new FlashError('download-corrupt');
  return { offset: image.offset, data };
}

export async function downloadBuild(api: Api, build: FirmwareBuild): Promise<DownloadedBuild> {
  return { images: await Promise.all(build.images.map((image) => downloadImage(api, image))) };
}
