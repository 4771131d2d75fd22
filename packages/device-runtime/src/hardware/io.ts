/**
 * The pins and buses of a board, modelled on the ECMA-419 IO classes. Every call is synchronous.
 * An `open` function throws when the chip has no free channel or the pin is in use.
 */
export interface Io {
  openDigitalOutput(options: DigitalOutputOptions): DigitalOutput;
  openDigitalInput(options: DigitalInputOptions): DigitalInput;
  openAnalogInput(options: { pin: number }): AnalogInput;
  openPwmOutput(options: PwmOutputOptions): PwmOutput;
  openPulseCounter(options: PulseCounterOptions): PulseCounter;
  openPulseReader(options: PulseReaderOptions): PulseReader;
  openI2cBus(options: I2cBusOptions): I2cBus;
  openSpiBus(options: SpiBusOptions): SpiBus;
  openUart(options: UartOptions): Uart;
  openOneWireBus(options: { pin: number }): OneWireBus;
  openPixelOutput(options: PixelOutputOptions): PixelOutput;
  openI2sOutput(options: I2sOutputOptions): I2sOutput;
  openCamera(options: CameraOptions): Camera;
}

export interface Closable {
  close(): void;
}

export type PinLevel = 0 | 1;
export type PinPull = 'up' | 'down' | 'none';

export interface DigitalOutputOptions {
  pin: number;
  /** Latched before the pin's output driver is enabled. */
  initialLevel: PinLevel;
}

/** The pin keeps its last level after `close`, so that a stopped script leaves nothing floating. */
export interface DigitalOutput extends Closable {
  write(level: PinLevel): void;
}

export interface DigitalInputOptions {
  pin: number;
  pull: PinPull;
  /** Called from the event loop after one or more edges. */
  onChange: () => void;
}

export interface DigitalInput extends Closable {
  read(): PinLevel;
}

export interface AnalogInput extends Closable {
  readVoltage(): number;
}

export interface PwmOutputOptions {
  pin: number;
  frequencyHz: number;
  /** From 0 to 1, set before the pin's output driver is enabled. */
  initialDuty: number;
}

/**
 * The pin keeps its last signal after `close`, so that a servo reaches its safe angle after Stop.
 * That lasts until the pin is opened again or another output needs the channel.
 */
export interface PwmOutput extends Closable {
  /** Sets the duty cycle, from 0 to 1. */
  write(duty: number): void;
  setFrequency(frequencyHz: number): void;
}

export interface PulseCounterOptions {
  pin: number;
  pull: PinPull;
  /** A falling edge counts only if the pin was high for at least this long. */
  debounceUs: number;
}

export interface PulseCounter extends Closable {
  /** Returns the number of falling edges since the previous call. */
  takeCount(): number;
}

export interface PulseReaderOptions {
  /** May equal `inputPin`; the pin is then open-drain with a pull-up. */
  triggerPin: number;
  triggerLevel: PinLevel;
  triggerUs: number;
  inputPin: number;
}

export interface PulseReader extends Closable {
  /** Sends the trigger pulse and starts recording `inputPin` in the background. */
  trigger(): void;
  /** Returns the width in microseconds of each complete high pulse since `trigger`, at most 48. */
  readPulses(): Uint16Array;
}

export interface I2cBusOptions {
  sdaPin: number;
  sclPin: number;
  frequencyHz: number;
}

export interface I2cBus extends Closable {
  /**
   * Writes `bytes`, then reads `readCount` bytes after a repeated start. Either phase may be empty;
   * with both empty it only probes the address. Returns undefined when no part acknowledges.
   */
  transfer(address: number, bytes: Uint8Array, readCount: number): Uint8Array | undefined;
}

export interface SpiBusOptions {
  sckPin: number;
  mosiPin: number | null;
  misoPin: number | null;
}

export interface SpiDeviceOptions {
  /** Low for the length of each call. */
  csPin: number | null;
  frequencyHz: number;
  mode: number;
}

/** Its devices must be closed first. */
export interface SpiBus extends Closable {
  openDevice(options: SpiDeviceOptions): SpiDevice;
}

export interface SpiDevice extends Closable {
  write(bytes: Uint8Array): void;
  /** Full duplex: returns as many bytes as it sends. */
  transfer(bytes: Uint8Array): Uint8Array;
}

export interface UartOptions {
  rxPin: number | null;
  txPin: number | null;
  baudRate: number;
  /** Called from the event loop. */
  onReceive: (bytes: Uint8Array) => void;
}

export interface Uart extends Closable {
  write(bytes: Uint8Array): void;
}

export interface OneWireBus extends Closable {
  /** Returns whether a part answered with a presence pulse. */
  reset(): boolean;
  /** Returns the 8-byte ROM code of each part. */
  search(): Uint8Array[];
  write(bytes: Uint8Array): void;
  read(byteCount: number): Uint8Array;
}

export interface PixelOutputOptions {
  pin: number;
  pixelCount: number;
}

export interface PixelOutput extends Closable {
  /** Sends one WS2812 frame: three bytes a pixel, in the order in which they go on the wire. */
  write(bytes: Uint8Array): void;
}

export interface I2sOutputOptions {
  bclkPin: number;
  lrclkPin: number;
  dataPin: number;
  /** Carries 256 times the sample rate. */
  mclkPin: number | null;
  sampleRateHz: number;
  /** A mono sample goes to both slots. Stereo samples are interleaved, left first. */
  channelCount: number;
}

/** Philips format, 16 bits. It buffers 100 ms, and sends silence when it has no data. */
export interface I2sOutput extends Closable {
  /** Queues samples times `gain` (0 to 1) without blocking, and returns how many fitted. */
  write(samples: Int16Array, gain: number): number;
}

export interface CameraOptions {
  sdaPin: number;
  sclPin: number;
  xclkPin: number;
  pclkPin: number;
  vsyncPin: number;
  hrefPin: number;
  /** D0 to D7. */
  dataPins: number[];
  powerDownPin: number | null;
  resetPin: number | null;
  width: number;
  height: number;
}

export interface Camera extends Closable {
  /**
   * Takes a JPEG and passes it to `onChunk` in pieces, since a frame is larger than the script heap.
   * Returns false when the image sensor does not answer.
   */
  capture(onChunk: (bytes: Uint8Array) => void): boolean;
}
