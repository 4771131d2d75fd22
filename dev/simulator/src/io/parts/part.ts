import type { I2sOutputOptions, PinLevel } from '@tinwire/device-runtime';

/** The behaviour of a simulated part, for each kind of connection. */
interface Responders {
  /** `pin` is the bus's SDA. `transfer` returns undefined for a NACK. */
  i2c: { address: number; transfer(bytes: number[], readCount: number): number[] | undefined };
  /** `pin` is the chip select, or the clock for a part without one. */
  spi: { transfer(bytes: number[]): number[] };
  /** `transfer` receives the bytes that follow the ROM command, and returns the part's answer. */
  oneWire: { romCode: number[]; transfer(bytes: number[]): number[] };
  /** Returns the widths in microseconds of the high pulses that follow a trigger. */
  pulses: { emitPulses(): number[] };
  /** `pin` is the board's RX. `emitText` returns what the part sends each second. */
  uart: { emitText(): string; receiveBytes?(bytes: number[]): void };
  /** The level at which a switch or a sensor with a digital output holds the pin when idle. */
  digital: { idleLevel: PinLevel };
  analog: { getVoltage(): number };
  counter: { getFrequencyHz(): number };
  pixels: { receiveFrame(bytes: number[]): void };
  /** `pin` is the data line. */
  i2s: { receiveSamples(samples: number[], format: I2sOutputOptions): void };
  /** `pin` is the camera's SDA. */
  camera: { captureJpeg(width: number, height: number): number[] };
}

export type PartKind = keyof Responders;

export type Part<Kind extends PartKind = PartKind> = {
  [Name in Kind]: { kind: Name; pin: number } & Responders[Name];
}[Kind];

export type I2cTransfer = Responders['i2c']['transfer'];
