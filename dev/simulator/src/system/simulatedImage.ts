import type { BuildName } from '@tinwire/protocol';

export const SIMULATED_FIRMWARE_VERSION = '1.0.0';
const MAGIC_LINE = 'Simulated Tinwire firmware';

export interface SimulatedFirmware {
  build: BuildName;
  version: string;
  /** Makes an image that boots but must be rolled back. */
  defect?: 'crashes-at-boot' | 'cannot-connect';
}

export function createSimulatedImage(firmware: SimulatedFirmware, sizeBytes: number): Buffer {
  const image = Buffer.alloc(sizeBytes, 'padding ');
  image.write(`${MAGIC_LINE}\n${JSON.stringify(firmware)}\n`);
  return image;
}

/** Returns null for bytes that the simulated bootloader cannot boot. */
export function parseSimulatedImage(image: Uint8Array): SimulatedFirmware | null {
  const [magicLine, json] = Buffer.from(image).toString().split('\n', 2);
  return magicLine === MAGIC_LINE && json ? (JSON.parse(json) as SimulatedFirmware) : null;
}
