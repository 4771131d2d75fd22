import type { PixelOutput } from '../../hardware/io';
import type { DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import type { Color } from './color';
import { deferFlush } from './deferFlush';

/** For each order on the wire, the bit positions of its channels within 0xRRGGBB. */
const CHANNEL_SHIFTS = { GRB: [8, 16, 0], RGB: [16, 8, 0], BRG: [0, 16, 8] } as const;

/** The colours of a chain of WS2812 pixels, which go out after each change. */
export class PixelChain {
  private readonly colors: Uint32Array;
  private readonly frame: Uint8Array;
  private readonly output: PixelOutput;
  private readonly requestFlush: () => void;
  private brightness: number;

  constructor(
    private readonly options: DriverOptions<'led_strip'>,
    context: DriverContext,
  ) {
    const { pin, pixel_count: pixelCount } = options;
    this.colors = new Uint32Array(pixelCount);
    this.frame = new Uint8Array(pixelCount * 3);
    this.output = context.addResource(context.io.openPixelOutput({ pin, pixelCount }));
    this.requestFlush = deferFlush(context, () => this.flush());
    this.brightness = options.brightness;
  }

  /** Ignores an index outside the chain. */
  setPixel(index: number, color: Color): void {
    this.colors[index] = color;
    this.requestFlush();
  }

  fillAll(color: Color): void {
    this.colors.fill(color);
    this.requestFlush();
  }

  setBrightness(brightness: number): void {
    this.brightness = brightness;
    this.requestFlush();
  }

  flush(): void {
    const { colors, frame } = this;
    const shifts = CHANNEL_SHIFTS[this.options.color_order];
    const scale = this.brightness / 100;
    frame.fill(0);
    colors.forEach((color, index) => {
      if (color === 0) return;
      let offset = index * 3;
      for (const shift of shifts) frame[offset++] = Math.round(((color >> shift) & 0xff) * scale);
    });
    this.output.write(frame);
  }
}
