import { ESPRESSIF_VID } from 'esptool-js';
import type {
  DetectedBoard,
  DownloadedBuild,
  Flasher,
  ServerSettings,
  WifiCredentials,
  WifiNetwork,
} from '../flasher';
import { FlashError, type FlashErrorCode } from '../flashError';
import { sleep } from '../sleep';
import { BoardConnection } from './boardConnection';
import type { SerialPort, UsbIds } from './serialPort';

const REENUMERATION_DELAY_MS = 2_000;

/** How a platform finds serial ports. Both methods reject with a FlashError. */
export interface SerialHost {
  /** May ask the user for a choice or a permission. */
  requestPort(): Promise<SerialPort>;
  /** Finds the new port of a board that has re-enumerated. No user gesture precedes it. */
  findPort(usbIds: UsbIds): Promise<SerialPort>;
}

export class SerialFlasher implements Flasher {
  private readonly host: SerialHost;
  private connection: BoardConnection | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(host: SerialHost) {
    this.host = host;
  }

  connect(): Promise<void> {
    void this.disconnect();
    return this.enqueueTask(async () => {
      this.connection = new BoardConnection(await this.host.requestPort());
    });
  }

  detect(): Promise<DetectedBoard> {
    return this.enqueueOperation('bootloader-timeout', async (connection) => {
      const bootloader = await connection.switchToBootloader();
      return bootloader.detectBoard();
    });
  }

  flash(build: DownloadedBuild, onProgress: (percent: number) => void): Promise<void> {
    return this.enqueueOperation('write-failed', (connection) =>
      connection.getBootloader().writeImages(build.images, onProgress),
    );
  }

  startFirmware(): Promise<void> {
    return this.enqueueTask(async () => {
      const connection = this.getConnection();
      try {
        await connection.runOperation('firmware-timeout', async () => {
          const firmware = await connection.switchToFirmware();
          await connection.resetBoard();
          await firmware.waitForFirmware();
        });
      } catch (error) {
        const usbIds = connection.port.getInfo();
        if (!connection.isDisconnected || usbIds.usbVendorId !== ESPRESSIF_VID) throw error;
        await this.reopenNativeUsb(usbIds);
      }
    });
  }

  setServer(settings: ServerSettings): Promise<void> {
    return this.enqueueOperation('firmware-timeout', (connection) =>
      connection.getFirmware().setServer(settings),
    );
  }

  scanNetworks(): Promise<WifiNetwork[]> {
    return this.enqueueOperation('firmware-timeout', (connection) =>
      connection.getFirmware().scanNetworks(),
    );
  }

  joinNetwork(credentials: WifiCredentials): Promise<void> {
    return this.enqueueOperation('join-failed', (connection) =>
      connection.getFirmware().joinNetwork(credentials),
    );
  }

  disconnect(): Promise<void> {
    this.connection?.cancelFirmwareCommand();
    return this.enqueueTask(async () => {
      await this.connection?.close();
      this.connection = null;
    });
  }

  /** A chip's own USB port can re-enumerate during a reset, and is then a new port. */
  private async reopenNativeUsb(usbIds: UsbIds): Promise<void> {
    await this.getConnection().close();
    await sleep(REENUMERATION_DELAY_MS);
    const connection = new BoardConnection(await this.host.findPort(usbIds));
    this.connection = connection;
    await connection.runOperation('firmware-timeout', async () => {
      const firmware = await connection.switchToFirmware();
      await firmware.waitForFirmware();
    });
  }

  private getConnection(): BoardConnection {
    if (!this.connection) throw new FlashError('disconnected');
    return this.connection;
  }

  private enqueueOperation<Result>(
    fallbackCode: FlashErrorCode,
    operation: (connection: BoardConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(() => {
      const connection = this.getConnection();
      return connection.runOperation(fallbackCode, () => operation(connection));
    });
  }

  /** Tasks run one at a time, so that `disconnect` never interrupts a write. */
  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => {});
    return result;
  }
}
