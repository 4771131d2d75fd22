import { FlashError, type FlashErrorCode } from '../flashError';
import { sleep } from '../sleep';
import { BootloaderClient } from './bootloaderClient';
import { ImprovClient } from './improvClient';
import type { SerialPort } from './serialPort';

const RESET_PULSE_MS = 200;

/** One serial port, held by the bootloader's client or the firmware's, until it is unplugged. */
export class BoardConnection {
  readonly port: SerialPort;
  isDisconnected = false;
  private readonly disconnection: Promise<void>;
  private client: BootloaderClient | ImprovClient | null = null;

  constructor(port: SerialPort) {
    this.port = port;
    this.disconnection = new Promise((resolve) => {
      port.addEventListener('disconnect', () => {
        this.isDisconnected = true;
        resolve();
      });
    });
  }

  /** Rejects as soon as the port disconnects, whereas esptool-js would first exhaust its retries. */
  async runOperation<Result>(
    fallbackCode: FlashErrorCode,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const rejection = this.disconnection.then(() => Promise.reject(new FlashError('disconnected')));
    try {
      return await Promise.race([rejection, Promise.resolve().then(operation)]);
    } catch (cause) {
      if (this.isDisconnected) throw new FlashError('disconnected', { cause });
      throw cause instanceof FlashError ? cause : new FlashError(fallbackCode, { cause });
    }
  }

  getBootloader(): BootloaderClient {
    if (this.client instanceof BootloaderClient) return this.client;
    throw new Error('detect() must be called first');
  }

  getFirmware(): ImprovClient {
    if (this.client instanceof ImprovClient) return this.client;
    throw new Error('startFirmware() must be called first');
  }

  async switchToBootloader(): Promise<BootloaderClient> {
    await this.closeClient();
    this.client = new BootloaderClient(this.port);
    return this.client;
  }

  async switchToFirmware(): Promise<ImprovClient> {
    await this.closeClient();
    const client = new ImprovClient(this.port);
    await client.open();
    this.client = client;
    return client;
  }

  /** Replaces the HardReset of esptool-js 0.7.0, which never asserts RTS. */
  async resetBoard(): Promise<void> {
    await this.port.setSignals({ dataTerminalReady: false, requestToSend: true });
    await sleep(RESET_PULSE_MS);
    await this.port.setSignals({ dataTerminalReady: false, requestToSend: false });
  }

  cancelFirmwareCommand(): void {
    if (this.client instanceof ImprovClient) this.client.cancelCommand();
  }

  /** Never rejects: a port that is unplugged, or that never opened, has nothing left to release. */
  async close(): Promise<void> {
    if (this.client instanceof BootloaderClient) await this.resetBoard().catch(() => {});
    await this.closeClient().catch(() => {});
  }

  private async closeClient(): Promise<void> {
    const { client } = this;
    this.client = null;
    await client?.close();
  }
}
