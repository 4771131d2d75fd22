import { FlashError } from '../flashError';

/** The rate of the ROM bootloader and of the firmware's console. */
export const DEFAULT_BAUD_RATE = 115_200;

export interface UsbIds {
  usbVendorId?: number;
  usbProductId?: number;
}

export interface SerialSignals {
  dataTerminalReady: boolean;
  requestToSend: boolean;
}

/** The part of Web Serial's SerialPort that esptool-js and the Improv client use. */
export interface SerialPort {
  readonly readable: ReadableStream<Uint8Array> | null;
  readonly writable: WritableStream<Uint8Array> | null;
  getInfo(): UsbIds;
  open(options: { baudRate: number }): Promise<void>;
  close(): Promise<void>;
  setSignals(signals: Partial<SerialSignals>): Promise<void>;
  /** Not in Web Serial. Without it, esptool-js reopens the port to change the rate. */
  setBaudRate?(baudRate: number): Promise<void>;
  addEventListener(type: 'disconnect', listener: () => void): void;
}

export interface SerialListener {
  onData(bytes: Uint8Array): void;
  onDisconnect(): void;
}

/** What a platform without Web Serial has to provide. */
export interface SerialDriver {
  usbIds: UsbIds;
  open(baudRate: number, listener: SerialListener): Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  setSignals(signals: SerialSignals): Promise<void>;
  setBaudRate(baudRate: number): Promise<void>;
  close(): Promise<void>;
}

/** Gives a SerialDriver the streams and the lifecycle of a Web Serial port. */
export class DriverSerialPort extends EventTarget implements SerialPort {
  readable: ReadableStream<Uint8Array> | null = null;
  writable: WritableStream<Uint8Array> | null = null;
  private readonly driver: SerialDriver;
  private input: ReadableStreamDefaultController<Uint8Array> | null = null;
  private signals: SerialSignals = { dataTerminalReady: false, requestToSend: false };

  constructor(driver: SerialDriver) {
    super();
    this.driver = driver;
  }

  getInfo(): UsbIds {
    return this.driver.usbIds;
  }

  async open({ baudRate }: { baudRate: number }): Promise<void> {
    await this.driver.open(baudRate, {
      onData: (bytes) => this.input?.enqueue(bytes),
      onDisconnect: () => this.handleDisconnect(),
    });
    this.readable = new ReadableStream<Uint8Array>({
      start: (controller) => {
        this.input = controller;
      },
      cancel: () => {
        this.input = null;
      },
    });
    this.writable = new WritableStream<Uint8Array>({
      write: (bytes) => this.awaitTransfer(this.driver.write(bytes)),
    });
  }

  close(): Promise<void> {
    this.closeStreams();
    return this.driver.close();
  }

  /** A signal that `changes` omits keeps its level. */
  setSignals(changes: Partial<SerialSignals>): Promise<void> {
    this.signals = {
      dataTerminalReady: changes.dataTerminalReady ?? this.signals.dataTerminalReady,
      requestToSend: changes.requestToSend ?? this.signals.requestToSend,
    };
    return this.awaitTransfer(this.driver.setSignals(this.signals));
  }

  setBaudRate(baudRate: number): Promise<void> {
    return this.driver.setBaudRate(baudRate);
  }

  /** A USB transfer can fail before the driver reports the disconnect. */
  private async awaitTransfer(transfer: Promise<void>): Promise<void> {
    try {
      await transfer;
    } catch (cause) {
      this.handleDisconnect();
      throw new FlashError('disconnected', { cause });
    }
  }

  private handleDisconnect(): void {
    this.closeStreams();
    this.dispatchEvent(new Event('disconnect'));
  }

  private closeStreams(): void {
    this.input?.close();
    this.input = null;
    this.readable = null;
    this.writable = null;
  }
}
