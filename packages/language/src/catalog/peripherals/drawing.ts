// The drawing vocabulary of displays and LEDs. Coordinates count from 0 at the top left.

import { INTEGER, PERCENTAGE } from './shared';

const COORDINATE = { type: 'number', min: -1000, max: 1000 } as const;
const LENGTH = { type: 'number', min: 0, max: 1000 } as const;
const X = { name: 'x', ...COORDINATE } as const;
const Y = { name: 'y', ...COORDINATE } as const;
const TEXT = { name: 'text', type: 'string' } as const;

/** A name, `"#RRGGBB"`, `0xRRGGBB` or `[red, green, blue]`. */
export const COLOR = {
  name: 'color',
  type: ['string', 'number', 'list'],
  isColor: true,
  default: 'white',
} as const;
export const BRIGHTNESS = { name: 'brightness', ...PERCENTAGE } as const;
export const FLIPPED = { name: 'flipped', type: 'bool', default: false } as const;

export const SET_BRIGHTNESS = { parameters: [BRIGHTNESS], drivesOutput: true } as const;

export const SCROLL_TEXT = {
  parameters: [
    TEXT,
    COLOR,
    { name: 'scroll_speed', type: 'number', min: 1, max: 60, unit: 'px/s', default: 15 },
  ],
  drivesOutput: true,
} as const;

export const FILL_METHODS = {
  fill_color: { parameters: [COLOR], drivesOutput: true },
  clear_pixels: { parameters: [], drivesOutput: true },
} as const;

export const DRAWING_METHODS = {
  draw_text: {
    parameters: [
      TEXT,
      { ...X, default: 0 },
      { ...Y, default: 0 },
      { name: 'size', ...INTEGER, min: 1, max: 8, default: 1 },
      COLOR,
      { ...COLOR, name: 'background', default: 'black' },
    ],
    drivesOutput: true,
  },
  draw_pixel: { parameters: [X, Y, COLOR], drivesOutput: true },
  draw_line: {
    parameters: [X, Y, { name: 'end_x', ...COORDINATE }, { name: 'end_y', ...COORDINATE }, COLOR],
    drivesOutput: true,
  },
  draw_rectangle: {
    parameters: [
      X,
      Y,
      { name: 'width', ...LENGTH },
      { name: 'height', ...LENGTH },
      COLOR,
      { name: 'filled', type: 'bool', default: false },
    ],
    drivesOutput: true,
  },
  ...FILL_METHODS,
} as const;
