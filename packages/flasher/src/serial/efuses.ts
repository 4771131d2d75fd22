// Addresses and bit positions follow the eFuse tables of Python esptool 5.1.

import type { PsramMode } from '@tinwire/protocol';
import type { ESPLoader } from 'esptool-js';

interface Psram {
  psramMb: number;
  /** Set for the ESP32-S3 only, the one chip whose build depends on it. */
  psramMode: PsramMode | null;
}

interface EfuseField {
  address: number;
  bitOffset: number;
  bitCount: number;
}

const EFUSES = {
  classicFlashCryptCount: { address: 0x3ff5a000, bitOffset: 20, bitCount: 7 },
  classicPackage: { address: 0x3ff5a00c, bitOffset: 9, bitCount: 3 },
  classicSecureBoot: { address: 0x3ff5a018, bitOffset: 4, bitCount: 2 },
  s3PsramCapacityLow: { address: 0x60007054, bitOffset: 3, bitCount: 2 },
  s3PsramCapacityHigh: { address: 0x60007058, bitOffset: 19, bitCount: 1 },
  p4PsramCapacity: { address: 0x5012d04c, bitOffset: 13, bitCount: 3 },
} satisfies Record<string, EfuseField>;

const NO_PSRAM: Psram = { psramMb: 0, psramMode: null };

const S3_PSRAM_BY_CAPACITY: Record<number, Psram> = {
  1: { psramMb: 8, psramMode: 'octal' },
  2: { psramMb: 2, psramMode: 'quad' },
  3: { psramMb: 16, psramMode: 'octal' },
  4: { psramMb: 4, psramMode: 'quad' },
};

const P4_PSRAM_BY_CAPACITY: Record<number, Psram> = {
  1: { psramMb: 16, psramMode: null },
  2: { psramMb: 32, psramMode: null },
};

/** The ESP32-PICO-V3-02 and the ESP32-D0WDR2-V3. */
const CLASSIC_PSRAM_BY_PACKAGE: Record<number, Psram> = {
  6: { psramMb: 2, psramMode: null },
  7: { psramMb: 2, psramMode: null },
};

async function readEfuse(loader: ESPLoader, field: EfuseField): Promise<number> {
  const word = await loader.readReg(field.address);
  return (word >>> field.bitOffset) & (2 ** field.bitCount - 1);
}

/** eFuses describe only the PSRAM inside the chip's package. */
export async function readPsram(loader: ESPLoader): Promise<Psram> {
  switch (loader.chip.CHIP_NAME) {
    case 'ESP32-S3': {
      // The getPsramCap of esptool-js 0.7.0 omits the high bit.
      const lowBits = await readEfuse(loader, EFUSES.s3PsramCapacityLow);
      const highBit = await readEfuse(loader, EFUSES.s3PsramCapacityHigh);
      return S3_PSRAM_BY_CAPACITY[(highBit << 2) | lowBits] ?? NO_PSRAM;
    }
    case 'ESP32-P4':
      return P4_PSRAM_BY_CAPACITY[await readEfuse(loader, EFUSES.p4PsramCapacity)] ?? NO_PSRAM;
    case 'ESP32':
      return CLASSIC_PSRAM_BY_PACKAGE[await readEfuse(loader, EFUSES.classicPackage)] ?? NO_PSRAM;
    default:
      return NO_PSRAM;
  }
}

/** Flash encryption is on while an odd number of the counter's bits is set. */
function isEncryptionEnabled(flashCryptCount: number): boolean {
  const setBitCount = [...flashCryptCount.toString(2)].filter((bit) => bit === '1').length;
  return setBitCount % 2 === 1;
}

/** A chip with secure boot or flash encryption no longer starts after a plain image is written. */
export async function isChipLocked(loader: ESPLoader): Promise<boolean> {
  if (loader.chip.CHIP_NAME === 'ESP32') {
    return (
      (await readEfuse(loader, EFUSES.classicSecureBoot)) !== 0 ||
      isEncryptionEnabled(await readEfuse(loader, EFUSES.classicFlashCryptCount))
    );
  }
  const { parsedFlags, flashCryptCnt } = await loader.getSecurityInfo();
  return (
    parsedFlags.SECURE_BOOT_EN ||
    parsedFlags.SECURE_DOWNLOAD_ENABLE ||
    isEncryptionEnabled(flashCryptCnt)
  );
}
