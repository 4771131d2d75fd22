import type { CommandDefinition } from '../types';

const KEY = { name: 'key', type: 'string' } as const;
const PATH = { name: 'path', type: 'string' } as const;
const TEXT = { name: 'text', type: 'string' } as const;

export const STORAGE_COMMANDS = {
  save_value: {
    topic: 'storage',
    parameters: [KEY, { name: 'value', type: 'any' }],
    related: ['load_value', 'write_file', 'control'],
    example: `let runs = load_value("runs", default: 0)
save_value("runs", runs + 1)`,
  },
  load_value: {
    topic: 'storage',
    parameters: [KEY, { name: 'default', type: 'any', default: null }],
    returns: 'any',
    related: ['save_value', 'read_file'],
    example: `let runs = load_value("runs", default: 0)
print(runs)`,
  },
  read_file: {
    topic: 'storage',
    parameters: [PATH],
    returns: 'string',
    related: ['write_file', 'append_file', 'split_string'],
    example: `write_file("note.txt", "Tinwire")
print(read_file("note.txt"))`,
  },
  write_file: {
    topic: 'storage',
    parameters: [PATH, TEXT],
    related: ['append_file', 'read_file', 'save_value'],
    example: 'write_file("log.csv", "time,temp\\n")',
  },
  append_file: {
    topic: 'storage',
    parameters: [PATH, TEXT],
    related: ['write_file', 'read_file', 'format_time'],
    example: `every 1h
  let row = "{format_time()},21.5\\n"
  append_file("log.csv", row)
end`,
  },
} as const satisfies Record<string, CommandDefinition>;
