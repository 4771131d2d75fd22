import type { CommandDefinition } from '../types';

const TEXT = { name: 'text', type: 'string' } as const;
const LIST = { name: 'list', type: 'list' } as const;

export const DATA_COMMANDS = {
  get_length: {
    topic: 'data',
    parameters: [{ name: 'value', type: ['string', 'list', 'map'] }],
    returns: 'number',
    related: ['append_item', 'slice_string', 'for'],
    example: `print(get_length([4, 8, 15]))
print(get_length("Tinwire"))`,
  },
  format_number: {
    topic: 'data',
    parameters: [
      { name: 'value', type: 'number' },
      { name: 'decimals', type: 'number', min: 0, max: 10, isInteger: true, default: 0 },
    ],
    returns: 'string',
    related: ['round', 'parse_number', 'format_time'],
    example: 'print(format_number(3.1, decimals: 3))',
  },
  parse_number: {
    topic: 'data',
    parameters: [TEXT],
    returns: 'number',
    related: ['format_number', 'split_string'],
    example: 'print(parse_number("21.5") + 1)',
  },
  split_string: {
    topic: 'data',
    parameters: [TEXT, { name: 'separator', type: 'string' }],
    returns: 'list',
    related: ['slice_string', 'parse_number', 'for'],
    example: `for part in split_string("21;48", ";")
  print(parse_number(part))
end`,
  },
  slice_string: {
    topic: 'data',
    parameters: [
      TEXT,
      { name: 'from', type: 'number', isInteger: true },
      { name: 'until', type: 'number', isInteger: true, default: null },
    ],
    returns: 'string',
    related: ['split_string', 'get_length'],
    example: `print(slice_string("Tinwire", 0, 3))
print(slice_string("Tinwire", -4))`,
  },
  append_item: {
    topic: 'data',
    parameters: [LIST, { name: 'item', type: 'any' }],
    related: ['remove_item', 'get_length', 'compute_mean'],
    example: `let samples = [20.5, 21]
append_item(samples, 22.1)
print(samples)`,
  },
  remove_item: {
    topic: 'data',
    parameters: [LIST, { name: 'index', type: 'number', min: 0, isInteger: true }],
    returns: 'any',
    related: ['append_item', 'get_length'],
    example: `let samples = []

every 1s
  append_item(samples, random())
  if get_length(samples) > 10
    remove_item(samples, 0)
  end
end`,
  },
} as const satisfies Record<string, CommandDefinition>;
