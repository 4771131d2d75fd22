import { DeferredCall } from '../../hardware/deferredCall';
import type { PixelOutput } from '../../hardware/io';
import type { DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { BLACK, type Color } from './color';

/** For each order on the wire, the bit positions of its channels within 0xRRGGBB. */
const CHANNEL_SHIFTS = { GRB: [8, 16, 0], RGB: [16, 8, 0], BRG: [0, 16, 8] } as const;
const BYTES_PER_PIXEL = 3;

/**
 * The colours of a chain of WS2812 pixels. All changes up to the task's next pause are sent as one
 * frame, so scripts need no `show` command.
 */
export class PixelChain {
  private readonly colors: Uint32Array;
  private readonly frame: Uint8Array;
  private readonly output: PixelOutput;
  private readonly deferredFlush: DeferredCall;
  private brightness: number;

  constructor(
    private readonly options: DriverOptions<'led_strip'>,
    context: DriverContext,
  ) {
    const { pin, pixel_count: pixelCount } = options;
    this.colors = new Uint32Array(pixelCount);
    this.frame = new Uint8Array(pixelCount * BYTES_PER_PIXEL);
    this.output = context.addResource(context.io.openPixelOutput({ pin, pixelCount }));
    this.deferredFlush = new DeferredCall(context, () => this.flush());
    this.brightness = options.brightness;
  }

  /** Ignores an index outside the chain. */
  setPixel(index: number, color: Color): void {
    this.colors[index] = color;
    this.deferredFlush.schedule();
  }

  fillAll(color: Color): void {
    this.colors.fill(color);
    this.deferredFlush.schedule();
  }

  setBrightness(brightness: number): void {
    this.brightness = brightness;
    this.deferredFlush.schedule();
  }

  flush(): void {
    const { colors, frame } = this;
    const shifts = CHANNEL_SHIFTS[this.options.color_order];
    const scale = this.brightness / 100;
    frame.fill(0);
    colors.forEach((color, index) => {
      if (color === BLACK) return;
      let offset = index * BYTES_PER_PIXEL;
      for (const shift of shifts) frame[offset++] = Math.round(((color >> shift) & 0xff) * scale);
    });
    this.output.write(frame);
  }
}
