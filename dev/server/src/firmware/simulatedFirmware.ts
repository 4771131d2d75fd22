import { getImageOffsets, IMAGE_ROLES } from '@tinwire/firmware/flash-layout';
import { type CompiledBuild, releaseBuild } from '@tinwire/firmware/release';
import { BUILD_NAMES, type BuildName } from '@tinwire/protocol';
import {
  createSimulatedImage,
  SIMULATED_FIRMWARE_VERSION,
  type SimulatedFirmware,
  TEST_SIGNING_KEY,
} from '@tinwire/simulator';

const APP_SIZE_BYTES = 192 * 1024;

/** Has the layout of a real build, and runs only on a simulated board. */
function createSimulatedBuild(firmware: SimulatedFirmware): CompiledBuild {
  const { build: name, version } = firmware;
  return {
    name,
    version,
    images: {
      bootloader: Buffer.alloc(0x4000, name),
      'partition-table': Buffer.alloc(0xc00, 'partitions'),
      'ota-data': Buffer.alloc(0x2000, 0xff),
      app: createSimulatedImage(firmware, APP_SIZE_BYTES),
    },
  };
}

/** What a flasher writes for `build`. */
export function listSimulatedImages(build: BuildName): { offset: number; data: Uint8Array }[] {
  const { images } = createSimulatedBuild({ build, version: SIMULATED_FIRMWARE_VERSION });
  const offsets = getImageOffsets(build);
  return IMAGE_ROLES.map((role) => ({ offset: offsets[role], data: images[role] }));
}

export function releaseSimulatedBuild(
  directory: string,
  firmware: SimulatedFirmware,
  signingKey = TEST_SIGNING_KEY,
) {
  return releaseBuild(directory, createSimulatedBuild(firmware), signingKey);
}

/** Fills a FIRMWARE_DIRECTORY with simulated builds, signed with the test key. */
export async function writeSimulatedFirmware(
  directory: string,
  buildNames: readonly BuildName[] = BUILD_NAMES,
): Promise<void> {
  for (const build of buildNames) {
    await releaseSimulatedBuild(directory, { build, version: SIMULATED_FIRMWARE_VERSION });
  }
}
