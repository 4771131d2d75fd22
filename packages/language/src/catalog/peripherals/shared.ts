// Parameters and methods that several peripherals have, so that one thing has one name.

export const OUTPUT_PIN = { name: 'pin', type: 'pin', role: 'output' } as const;
export const INPUT_PIN = { name: 'pin', type: 'pin', role: 'input' } as const;
export const CS_PIN = { name: 'cs', type: 'pin', role: 'output' } as const;
export const I2C_BUS = { name: 'bus', type: 'bus', bus: 'i2c' } as const;
export const SPI_BUS = { name: 'bus', type: 'bus', bus: 'spi' } as const;
export const INVERTED = { name: 'inverted', type: 'bool', default: false } as const;
export const PERCENTAGE = { type: 'number', min: 0, max: 100, unit: '%' } as const;
export const INTEGER = { type: 'number', isInteger: true } as const;

export const BAUD_RATE = {
  name: 'baud_rate',
  ...INTEGER,
  min: 300,
  max: 921_600,
  default: 9600,
} as const;

export const TURN_OFF = { parameters: [], drivesOutput: true } as const;

export const PLAY_TONE = {
  parameters: [
    { name: 'frequency', type: 'number', min: 20, max: 8000, unit: 'Hz' },
    { name: 'duration', type: 'duration', min: 1, max: 60_000, default: 200 },
  ],
  drivesOutput: true,
} as const;

/** The first of `choices` is the address of a module as it is sold. */
export function defineAddress(choices: readonly [number, ...number[]]) {
  return { name: 'address', type: 'number', choices, default: choices[0] } as const;
}

export function defineReading(unit: string) {
  return { parameters: [], returns: 'number', unit } as const;
}
