import type { DigitalOutput, SpiDevice } from '../../hardware/io';
import type { DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import type { Surface } from './canvas';
import type { Color } from './color';

const SOFTWARE_RESET = 0x01;
const SLEEP_OUT = 0x11;
const INVERSION_ON = 0x21;
const DISPLAY_OFF = 0x28;
const DISPLAY_ON = 0x29;
const SET_COLUMN_RANGE = 0x2a;
const SET_ROW_RANGE = 0x2b;
const WRITE_MEMORY = 0x2c;
const SET_MEMORY_ACCESS = 0x36;
const SET_PIXEL_FORMAT = 0x3a;

const RGB565_FORMAT = 0x55;
/** The MADCTL bits MY (0x80), MX (0x40) and MV (0x20) for each clockwise rotation. */
const MEMORY_ACCESS = { 0: 0x00, 90: 0x60, 180: 0xc0, 270: 0xa0 };
const MEMORY_WIDTH = 240;
const MEMORY_HEIGHT = 320;

const CLOCK_FREQUENCY_HZ = 26_000_000;
const RESET_PULSE_MS = 2;
const RESET_RECOVERY_MS = 125;
const SLEEP_OUT_MS = 10;
const CHUNK_PIXEL_COUNT = 512;

type PanelOptions = DriverOptions<'st7789'>;

/** A smaller panel is centred in the controller's memory, but a 240×240 one is at the top. */
function getMemoryOffset({ width, height, rotation }: PanelOptions): { x: number; y: number } {
  const left = Math.floor((MEMORY_WIDTH - width) / 2);
  const top = width === height ? 0 : Math.floor((MEMORY_HEIGHT - height) / 2);
  const right = MEMORY_WIDTH - width - left;
  const bottom = MEMORY_HEIGHT - height - top;
  const offsets = {
    0: { x: left, y: top },
    90: { x: top, y: right },
    180: { x: right, y: bottom },
    270: { x: bottom, y: left },
  };
  return offsets[rotation];
}

function encodeRange(start: number, length: number): number[] {
  const end = start + length - 1;
  return [start >> 8, start & 0xff, end >> 8, end & 0xff];
}

function repeatRgb565(color: Color, pixelCount: number): Uint8Array {
  const word = ((color >> 8) & 0xf800) | ((color >> 5) & 0x07e0) | ((color >> 3) & 0x001f);
  const bytes = new Uint8Array(pixelCount * 2);
  bytes.set([word >> 8, word & 0xff]);
  for (let length = 2; length < bytes.length; length *= 2) bytes.copyWithin(length, 0, length);
  return bytes;
}

/** The ST7789 controller on its four-wire serial interface. */
export class St7789Panel implements Surface {
  readonly width: number;
  readonly height: number;
  private readonly offset: { x: number; y: number };
  private readonly device: SpiDevice;
  private readonly dataSelect: DigitalOutput;
  private readonly reset: DigitalOutput | null;
  private readonly backlight: DigitalOutput | null;

  constructor(
    private readonly options: PanelOptions,
    private readonly context: DriverContext,
  ) {
    const openOutput = (pin: number) =>
      context.addResource(context.io.openDigitalOutput({ pin, initialLevel: 0 }));
    const isLandscape = options.rotation % 180 !== 0;
    this.width = isLandscape ? options.height : options.width;
    this.height = isLandscape ? options.width : options.height;
    this.offset = getMemoryOffset(options);
    // A module without a chip select pin works only in mode 3.
    this.device = context.addResource(
      options.bus.openDevice({ csPin: options.cs, frequencyHz: CLOCK_FREQUENCY_HZ, mode: 3 }),
    );
    this.dataSelect = openOutput(options.dc);
    this.reset = options.reset === null ? null : openOutput(options.reset);
    this.backlight = options.backlight === null ? null : openOutput(options.backlight);
  }

  /** Leaves the display off. */
  async initialize(): Promise<void> {
    // Brings the clock to its idle level during the reset, when an edge is not taken for a bit.
    this.sendCommand(DISPLAY_OFF);
    await this.context.sleep(RESET_PULSE_MS);
    if (this.reset) this.reset.write(1);
    else this.sendCommand(SOFTWARE_RESET);
    await this.context.sleep(RESET_RECOVERY_MS);
    this.sendCommand(SLEEP_OUT);
    await this.context.sleep(SLEEP_OUT_MS);
    this.sendCommand(SET_PIXEL_FORMAT, [RGB565_FORMAT]);
    this.sendCommand(SET_MEMORY_ACCESS, [MEMORY_ACCESS[this.options.rotation]]);
    // IPS panels show true colours with inversion on.
    this.sendCommand(INVERSION_ON);
  }

  setOn(isOn: boolean): void {
    this.sendCommand(isOn ? DISPLAY_ON : DISPLAY_OFF);
    this.backlight?.write(isOn ? 1 : 0);
  }

  fillRectangle(x: number, y: number, width: number, height: number, color: Color): void {
    this.sendCommand(SET_COLUMN_RANGE, encodeRange(x + this.offset.x, width));
    this.sendCommand(SET_ROW_RANGE, encodeRange(y + this.offset.y, height));
    this.sendCommand(WRITE_MEMORY);
    const chunk = repeatRgb565(color, Math.min(width * height, CHUNK_PIXEL_COUNT));
    for (let byteCount = width * height * 2; byteCount > 0; byteCount -= chunk.length) {
      this.device.write(chunk.subarray(0, byteCount));
    }
  }

  /** Leaves the D/C pin selecting data. */
  private sendCommand(command: number, parameters?: number[]): void {
    this.dataSelect.write(0);
    this.device.write(Uint8Array.of(command));
    this.dataSelect.write(1);
    if (parameters) this.device.write(new Uint8Array(parameters));
  }
}
