import type { CommandDefinition } from '../types';

export const SYSTEM_COMMANDS = {
  print: {
    topic: 'system',
    parameters: [{ name: 'values', type: 'any', isVariadic: true, default: null }],
    related: ['publish_value', 'format_number', 'get_status'],
    example: `let temp = 21.456
print("{temp} °C")
print(temp, [1, 2, 3], true)`,
  },
  get_status: {
    topic: 'system',
    parameters: [],
    returns: 'map',
    related: ['print', 'get_uptime', 'reboot_device'],
    example: 'print(get_status())',
  },
  reboot_device: {
    topic: 'system',
    parameters: [],
    related: ['get_status', 'get_uptime'],
    example: `every 1h
  if get_uptime() > 168h
    reboot_device()
  end
end`,
  },
} as const satisfies Record<string, CommandDefinition>;
