import { type CompiledBuild, releaseBuild } from '@tinwire/firmware/release';
import { BUILD_NAMES, type BuildName } from '@tinwire/protocol';
import {
  createSimulatedImage,
  SIMULATED_FIRMWARE_VERSION,
  type SimulatedFirmware,
  TEST_SIGNING_KEY,
} from '@tinwire/simulator';

const APP_SIZE_BYTES = 192 * 1024;
/** The ROM of the other chips reads the bootloader from offset 0. */
const BOOTLOADER_OFFSETS: Partial<Record<BuildName, number>> = { classic: 0x1000, p4: 0x2000 };

/** Has the layout of a real build, and runs only on a simulated board. */
export function createSimulatedBuild(firmware: SimulatedFirmware): CompiledBuild {
  const { build: name, version } = firmware;
  return {
    name,
    version,
    images: [
      {
        role: 'bootloader',
        offset: BOOTLOADER_OFFSETS[name] ?? 0,
        bytes: Buffer.alloc(0x4000, name),
      },
      { role: 'partition-table', offset: 0x8000, bytes: Buffer.alloc(0xc00, 'partitions') },
      { role: 'ota-data', offset: 0x2d000, bytes: Buffer.alloc(0x2000, 0xff) },
      { role: 'app', offset: 0x30000, bytes: createSimulatedImage(firmware, APP_SIZE_BYTES) },
    ],
  };
}

/** Fills a FIRMWARE_DIRECTORY with simulated builds, signed with the test key. */
export async function writeSimulatedFirmware(
  directory: string,
  buildNames: readonly BuildName[] = BUILD_NAMES,
): Promise<void> {
  for (const build of buildNames) {
    const simulatedBuild = createSimulatedBuild({ build, version: SIMULATED_FIRMWARE_VERSION });
    await releaseBuild(directory, simulatedBuild, TEST_SIGNING_KEY);
  }
}
