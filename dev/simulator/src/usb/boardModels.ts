import type { UsbIds } from '@tinwire/flasher';
import type { BuildName, Chip } from '@tinwire/protocol';

export interface BoardModel {
  usbIds: UsbIds;
  flashMb: number;
  /** Reported by GET_SECURITY_INFO, which the classic chip's ROM lacks. */
  chipId?: number;
  /** The eFuse word with the last four bytes of the MAC. The next word has the first two. */
  macAddress: number;
  spi: { commandAddress: number; dataAddress: number };
  /** Registers that are not zero after a reset, by address. */
  registers?: Record<number, number>;
  /** The only build that boots on this board. */
  firmware?: { chip: Chip; build: BuildName };
}

const CP2102 = { usbVendorId: 0x10c4, usbProductId: 0xea60 };
const CH340 = { usbVendorId: 0x1a86, usbProductId: 0x7523 };
export const USB_SERIAL_JTAG = { usbVendorId: 0x303a, usbProductId: 0x1001 };

const CHIP_MAGIC_ADDRESS = 0x40001000;
const S3_PSRAM_LOW_ADDRESS = 0x60007054;
const S3_PSRAM_HIGH_ADDRESS = 0x60007058;
const P4_PSRAM_ADDRESS = 0x5012d04c;

const S3 = {
  usbIds: USB_SERIAL_JTAG,
  chipId: 9,
  macAddress: 0x60007044,
  spi: { commandAddress: 0x60002000, dataAddress: 0x60002058 },
};

export const BOARD_MODELS = {
  classic: {
    usbIds: CP2102,
    flashMb: 4,
    macAddress: 0x3ff5a004,
    spi: { commandAddress: 0x3ff42000, dataAddress: 0x3ff42080 },
    registers: { [CHIP_MAGIC_ADDRESS]: 0x00f01d83 },
    firmware: { chip: 'CLASSIC', build: 'classic' },
  },
  's3-n16r8': {
    ...S3,
    flashMb: 16,
    registers: { [S3_PSRAM_LOW_ADDRESS]: 1 << 3 },
    firmware: { chip: 'S3', build: 's3-octal' },
  },
  's3-n8r2': {
    ...S3,
    flashMb: 8,
    registers: { [S3_PSRAM_LOW_ADDRESS]: 2 << 3 },
    firmware: { chip: 'S3', build: 's3-quad' },
  },
  's3-n8r4': {
    ...S3,
    flashMb: 8,
    registers: { [S3_PSRAM_HIGH_ADDRESS]: 1 << 19 },
    firmware: { chip: 'S3', build: 's3-quad' },
  },
  's3-n8': { ...S3, flashMb: 8, firmware: { chip: 'S3_NOPSRAM', build: 's3-nopsram' } },
  's3-n2': { ...S3, flashMb: 2 },
  c3: {
    usbIds: CH340,
    flashMb: 4,
    chipId: 5,
    macAddress: 0x60008844,
    spi: { commandAddress: 0x60002000, dataAddress: 0x60002058 },
    firmware: { chip: 'C3', build: 'c3' },
  },
  c6: {
    usbIds: USB_SERIAL_JTAG,
    flashMb: 8,
    chipId: 13,
    macAddress: 0x600b0844,
    spi: { commandAddress: 0x60003000, dataAddress: 0x60003058 },
    firmware: { chip: 'C6', build: 'c6' },
  },
  p4: {
    usbIds: USB_SERIAL_JTAG,
    flashMb: 16,
    chipId: 18,
    macAddress: 0x5012d044,
    spi: { commandAddress: 0x5008d000, dataAddress: 0x5008d058 },
    registers: { [P4_PSRAM_ADDRESS]: 2 << 13 },
    firmware: { chip: 'P4', build: 'p4' },
  },
  h2: {
    usbIds: USB_SERIAL_JTAG,
    flashMb: 4,
    chipId: 16,
    macAddress: 0x600b0844,
    spi: { commandAddress: 0x60003000, dataAddress: 0x60003058 },
  },
} satisfies Record<string, BoardModel>;

export type ModelName = keyof typeof BOARD_MODELS;
