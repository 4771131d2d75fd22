import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { macSchema, type Chip } from '@tinwire/protocol';
import { ESPLoader, Transport, UnexpectedChipIdError, UnexpectedChipMagicError } from 'esptool-js';
import type { DetectedBoard, DownloadedImage } from '../flasher';
import { FlashError } from '../flashError';
import { isChipLocked, readPsram } from './efuses';
import type { SerialPort } from './serialPort';

const WRITE_BAUD_RATE = 460_800;
const CONNECT_ATTEMPT_COUNT = 4;
const KB_PER_MB = 1024;

/**
 * esptool-js compresses a file in one synchronous call, which would freeze a phone for seconds on
 * a whole app image. The size is a multiple of the flash sector, so no segment erases another.
 */
const SEGMENT_BYTES = 64 * 1024;

const CHIPS_BY_ESPTOOL_NAME: Record<string, Chip> = {
  ESP32: 'CLASSIC',
  'ESP32-S3': 'S3',
  'ESP32-C3': 'C3',
  'ESP32-C6': 'C6',
  'ESP32-P4': 'P4',
};

const SILENT_TERMINAL = { clean() {}, write() {}, writeLine() {} };

function splitImage({ offset, data }: DownloadedImage) {
  return Array.from({ length: Math.ceil(data.length / SEGMENT_BYTES) }, (_, index) => ({
    address: offset + index * SEGMENT_BYTES,
    data: data.subarray(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES),
  }));
}

/** Parses a size such as `4MB` or `512KB`. */
function parseFlashMb(flashSize: string): number {
  return parseInt(flashSize, 10) / (flashSize.endsWith('KB') ? KB_PER_MB : 1);
}

/** esptool-js allows 200 ms for the response to MEM_END, which one slow render can exceed. */
class ExtendedTimeoutLoader extends ESPLoader {
  override readPacket(opcode?: number | null, timeoutMs?: number) {
    return super.readPacket(opcode, opcode === this.ESP_MEM_END ? this.DEFAULT_TIMEOUT : timeoutMs);
  }
}

/** esptool-js logs some traces to the console even while tracing is off. */
class SilentTransport extends Transport {
  override trace(): void {}
}

/** The client of the ROM bootloader, and then of the flasher stub, on esptool-js. */
export class BootloaderClient {
  private readonly loader: ESPLoader;

  constructor(port: SerialPort) {
    // esptool-js is typed for a whole Web Serial port, and uses only what SerialPort declares.
    const transport = new SilentTransport(port as Transport['device']);
    this.loader = new ExtendedTimeoutLoader({
      transport,
      baudrate: WRITE_BAUD_RATE,
      terminal: SILENT_TERMINAL,
    });
  }

  /** Opens the port, and leaves the stub running for `writeImages`. */
  async detectBoard(): Promise<DetectedBoard> {
    const { loader } = this;
    const chip = await this.identifyChip();
    if (await isChipLocked(loader)) throw new FlashError('locked-chip');
    await this.startStub(chip);
    const flashSize = await loader.detectFlashSize();
    if (!flashSize) throw new FlashError('flash-unreadable');
    const psram = await readPsram(loader);
    return {
      chip: chip === 'S3' && psram.psramMb === 0 ? 'S3_NOPSRAM' : chip,
      flashMb: parseFlashMb(flashSize),
      ...psram,
      mac: macSchema.parse(await loader.chip.readMac(loader)),
    };
  }

  async writeImages(
    images: DownloadedImage[],
    onProgress: (percent: number) => void,
  ): Promise<void> {
    const segments = images.flatMap(splitImage);
    await this.loader.writeFlash({
      fileArray: segments,
      flashMode: 'keep',
      flashFreq: 'keep',
      flashSize: 'keep',
      eraseAll: false,
      compress: true,
      calculateMD5Hash: (data) => bytesToHex(md5(data)),
      reportProgress: (segmentIndex, sentBytes, totalBytes) =>
        onProgress(Math.floor((100 * (segmentIndex + sentBytes / totalBytes)) / segments.length)),
    });
  }

  close(): Promise<void> {
    return this.loader.transport.disconnect();
  }

  private async identifyChip(): Promise<Chip> {
    try {
      await this.loader.detectChip('default_reset', CONNECT_ATTEMPT_COUNT);
    } catch (cause) {
      if (cause instanceof UnexpectedChipIdError || cause instanceof UnexpectedChipMagicError) {
        throw new FlashError('unsupported-chip', { cause });
      }
      const isPortOpen = this.loader.transport.device.readable !== null;
      throw new FlashError(isPortOpen ? 'bootloader-timeout' : 'port-busy', { cause });
    }
    const chip = CHIPS_BY_ESPTOOL_NAME[this.loader.chip.CHIP_NAME];
    if (!chip) throw new FlashError('unsupported-chip');
    return chip;
  }

  private async startStub(chip: Chip): Promise<void> {
    const { loader } = this;
    if (chip === 'S3') {
      // In esptool-js 0.7.0 the S3 inherits this optional method from the classic chip, so it reads
      // addresses that the S3 lacks. The S3 has one stub for all revisions.
      loader.chip.getChipRevision = undefined;
    }
    await loader.chip.postConnect?.(loader);
    await loader.runStub();
    await loader.changeBaud();
  }
}
