import type { SerialDriver, SerialListener, SerialSignals, UsbIds } from '@tinwire/flasher';
import type { SimulatedBoardOptions } from '../board/boardOptions';
import { type SimulatedBoard, startSimulatedBoard } from '../board/simulatedBoard';
import { loadFlash } from '../system/flashContents';
import { createSimulatedImage, parseSimulatedImage } from '../system/simulatedImage';
import { BOARD_MODELS, type BoardModel, USB_SERIAL_JTAG } from './boardModels';
import { FlashChip } from './flashChip';
import { ROM_BAUD_RATE, RomBootloader } from './romBootloader';
import type { UsbBoardOptions } from './usbBoardOptions';

export const APP_OFFSET = 0x30000;
const APP_HEADER_BYTES = 1024;

type Environment = Pick<
  SimulatedBoardOptions,
  'wifiNetworks' | 'openSocket' | 'clock' | 'storageDirectory'
>;

/**
 * A development board as its USB port shows it. A reset leads into the ROM bootloader, or into a
 * simulated board if the flash holds the build for this model.
 */
export class UsbBoard implements SerialDriver {
  readonly usbIds: UsbIds;
  readonly flash: FlashChip;
  isBootButtonPressed = false;
  state: 'halted' | 'bootloader' | 'firmware' = 'halted';
  private readonly model: BoardModel;
  private bootloader: RomBootloader | null = null;
  private runtime: SimulatedBoard | null = null;
  private listener: SerialListener | null = null;
  private hostBaudRate = ROM_BAUD_RATE;
  private isResetAsserted = false;
  private isDownloadRequested = false;

  constructor(
    private readonly options: UsbBoardOptions,
    private readonly environment: Environment = {},
  ) {
    this.model = BOARD_MODELS[options.model];
    this.usbIds = this.model.usbIds;
    this.flash = new FlashChip(this.model.flashMb);
  }

  open(baudRate: number, listener: SerialListener): Promise<void> {
    if (this.listener) return Promise.reject(new Error('The port is already open'));
    this.listener = listener;
    return this.setBaudRate(baudRate);
  }

  close(): Promise<void> {
    this.listener = null;
    return Promise.resolve();
  }

  setBaudRate(baudRate: number): Promise<void> {
    this.hostBaudRate = baudRate;
    return Promise.resolve();
  }

  write(bytes: Uint8Array): Promise<void> {
    if (this.hasMatchingBaudRate()) this.receiveBytes(bytes);
    return Promise.resolve();
  }

  /** RTS alone holds the chip in reset, and DTR alone pulls its boot pin low. */
  setSignals({ dataTerminalReady, requestToSend }: SerialSignals): Promise<void> {
    const wasResetAsserted = this.isResetAsserted;
    const isBootPinLow = dataTerminalReady && !requestToSend;
    // The USB Serial/JTAG controller latches the request; a UART bridge has only the pin's level.
    const isLatched = this.usbIds === USB_SERIAL_JTAG && this.isDownloadRequested;
    this.isDownloadRequested = this.options.fault !== 'no-auto-boot' && (isBootPinLow || isLatched);
    this.isResetAsserted = requestToSend && !dataTerminalReady;

    if (this.isResetAsserted) this.halt();
    else if (wasResetAsserted) this.boot();
    return Promise.resolve();
  }

  /** Starts the firmware that an earlier process left in `storageDirectory`, if there is one. */
  restoreFirmware(): void {
    const { storageDirectory } = this.environment;
    const storedFlash = storageDirectory && loadFlash(storageDirectory);
    if (!storedFlash) return;
    const appHeader = createSimulatedImage(storedFlash.slots.confirmed, APP_HEADER_BYTES);
    this.flash.write(APP_OFFSET, appHeader);
    this.startFirmware();
  }

  unplug(): void {
    this.halt();
    this.leaveBus();
  }

  /** Ends the simulation and releases its sockets and timers. */
  stop(): void {
    this.runtime?.stop();
  }

  private receiveBytes(bytes: Uint8Array): void {
    const { bootloader } = this;
    if (!bootloader) return this.runtime?.serial.write(bytes);
    bootloader.receiveBytes(bytes);
    if (this.options.fault === 'unplugged-mid-write' && bootloader.writtenBlockCount > 1) {
      this.unplug();
    }
  }

  private sendBytes(bytes: Uint8Array): void {
    if (this.hasMatchingBaudRate()) this.listener?.onData(bytes);
  }

  private hasMatchingBaudRate(): boolean {
    const boardBaudRate = this.bootloader?.baudRate ?? ROM_BAUD_RATE;
    return this.usbIds === USB_SERIAL_JTAG || this.hostBaudRate === boardBaudRate;
  }

  private halt(): void {
    this.state = 'halted';
    this.bootloader = null;
    this.runtime?.powerOff();
  }

  private boot(): void {
    if (this.isDownloadRequested || this.isBootButtonPressed) this.startBootloader();
    else this.startFirmware();
    this.isDownloadRequested = false;
  }

  private startBootloader(): void {
    this.sendBytes(
      Buffer.from('rst:0x1 (POWERON),boot:0x0 (DOWNLOAD)\r\nwaiting for download\r\n'),
    );
    this.state = 'bootloader';
    this.bootloader = new RomBootloader(this.options, this.flash, (bytes) => this.sendBytes(bytes));
  }

  private startFirmware(): void {
    this.sendBytes(Buffer.from('rst:0x1 (POWERON),boot:0x8 (SPI_FAST_FLASH_BOOT)\r\n'));
    const { firmware } = this.model;
    const image = parseSimulatedImage(this.flash.read(APP_OFFSET, APP_HEADER_BYTES));
    if (!firmware || image?.build !== firmware.build) return;

    this.state = 'firmware';
    this.runtime ??= startSimulatedBoard({
      ...this.environment,
      chip: firmware.chip,
      firmwareBuild: image.build,
      firmwareVersion: image.version,
    });
    this.runtime.serial.setListener((bytes) => this.sendBytes(bytes));
    this.runtime.powerOn();
    if (this.options.fault === 'reenumerates') this.leaveBus();
  }

  private leaveBus(): void {
    this.listener?.onDisconnect();
    this.listener = null;
  }
}
