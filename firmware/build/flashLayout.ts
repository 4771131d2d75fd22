import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BuildName, FirmwareImage } from '@tinwire/protocol';
import { FIRMWARE_ROOT } from './paths';

export const IMAGE_ROLES = ['bootloader', 'partition-table', 'ota-data', 'app'] as const;

/** The ROM of the other chips reads the bootloader from offset 0. */
const BOOTLOADER_OFFSETS: Partial<Record<BuildName, number>> = { classic: 0x1000, p4: 0x2000 };
const PARTITION_TABLE_OFFSET = 0x8000;

export function readPartitions() {
  return readFileSync(join(FIRMWARE_ROOT, 'platform/partitions.csv'), 'utf8')
    .split('\n')
    .filter((line) => /^\w/.test(line))
    .map((line) => {
      const [name, type, , offset, size] = line.split(', ');
      return { name, type, offset: Number(offset), sizeBytes: Number(size) };
    });
}

function getPartitionOffset(name: string): number {
  const partition = readPartitions().find((partition) => partition.name === name);
  if (!partition) throw new Error(`partitions.csv has no partition named "${name}"`);
  return partition.offset;
}

export function getImageOffsets(build: BuildName): Record<FirmwareImage['role'], number> {
  return {
    bootloader: BOOTLOADER_OFFSETS[build] ?? 0,
    'partition-table': PARTITION_TABLE_OFFSET,
    'ota-data': getPartitionOffset('otadata'),
    app: getPartitionOffset('ota_0'),
  };
}
