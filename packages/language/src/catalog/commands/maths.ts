import type { CommandDefinition } from '../types';

const NUMERIC = ['number', 'duration'] as const;
const NUMBER_VALUE = { name: 'value', type: 'number' } as const;
const ANGLE = { name: 'angle', type: 'number', unit: 'rad' } as const;

export const MATHS_COMMANDS = {
  abs: {
    topic: 'maths',
    parameters: [{ name: 'value', type: NUMERIC }],
    returns: 'argument',
    related: ['round', 'clamp'],
    example: 'print(abs(19.5 - 21))',
  },
  round: {
    topic: 'maths',
    parameters: [
      NUMBER_VALUE,
      { name: 'decimals', type: 'number', min: 0, max: 10, isInteger: true, default: 0 },
    ],
    returns: 'number',
    related: ['floor', 'ceil', 'format_number'],
    example: `print(round(21.56))
print(round(21.56, decimals: 1))`,
  },
  floor: {
    topic: 'maths',
    parameters: [NUMBER_VALUE],
    returns: 'number',
    related: ['ceil', 'round'],
    example: 'print(floor(21.9))',
  },
  ceil: {
    topic: 'maths',
    parameters: [NUMBER_VALUE],
    returns: 'number',
    related: ['floor', 'round'],
    example: 'print(ceil(21.1))',
  },
  min: {
    topic: 'maths',
    parameters: [{ name: 'values', type: [...NUMERIC, 'list'], isVariadic: true }],
    returns: 'argument',
    related: ['max', 'clamp', 'compute_mean'],
    example: `print(min(18, 21.5))
print(min([18, 21.5, 16]))`,
  },
  max: {
    topic: 'maths',
    parameters: [{ name: 'values', type: [...NUMERIC, 'list'], isVariadic: true }],
    returns: 'argument',
    related: ['min', 'clamp', 'compute_mean'],
    example: `print(max(18, 21.5))
print(max([18, 21.5, 16]))`,
  },
  clamp: {
    topic: 'maths',
    parameters: [
      { name: 'value', type: NUMERIC },
      { name: 'min', type: NUMERIC },
      { name: 'max', type: NUMERIC },
    ],
    returns: 'argument',
    related: ['min', 'max', 'map_range'],
    example: 'print(clamp(130, 0, 100))',
  },
  sqrt: {
    topic: 'maths',
    parameters: [NUMBER_VALUE],
    returns: 'number',
    related: ['pow', 'abs'],
    example: 'print(sqrt(3 * 3 + 4 * 4))',
  },
  pow: {
    topic: 'maths',
    parameters: [
      { name: 'base', type: 'number' },
      { name: 'exponent', type: 'number' },
    ],
    returns: 'number',
    related: ['sqrt'],
    example: 'print(pow(2, 10))',
  },
  sin: {
    topic: 'maths',
    parameters: [ANGLE],
    returns: 'number',
    related: ['cos', 'map_range'],
    example: `every 1s
  let angle = get_uptime() / 10s
  publish_value("wave", sin(angle))
end`,
  },
  cos: {
    topic: 'maths',
    parameters: [ANGLE],
    returns: 'number',
    related: ['sin', 'map_range'],
    example: `every 1s
  let angle = get_uptime() / 10s
  publish_value("wave", cos(angle))
end`,
  },
  random: {
    topic: 'maths',
    parameters: [
      { name: 'min', type: 'number', default: 0 },
      { name: 'max', type: 'number', default: 1 },
    ],
    returns: 'number',
    related: ['floor', 'round'],
    example: `let dice = floor(random(1, 7))
print(dice)`,
  },
  map_range: {
    topic: 'maths',
    parameters: [
      NUMBER_VALUE,
      { name: 'from_min', type: 'number' },
      { name: 'from_max', type: 'number' },
      { name: 'to_min', type: 'number' },
      { name: 'to_max', type: 'number' },
    ],
    returns: 'number',
    related: ['clamp', 'analog'],
    example: `let volts = 3.9
print(map_range(volts, 3, 4.2, 0, 100))`,
  },
  compute_mean: {
    topic: 'maths',
    parameters: [{ name: 'list', type: 'list' }],
    returns: 'number',
    related: ['append_item', 'min', 'max'],
    example: 'print(compute_mean([20.5, 21, 22.1]))',
  },
} as const satisfies Record<string, CommandDefinition>;
