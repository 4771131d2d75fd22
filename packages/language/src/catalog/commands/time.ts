import type { CommandDefinition } from '../types';

export const TIME_COMMANDS = {
  sleep: {
    topic: 'time',
    parameters: [{ name: 'duration', type: 'duration', min: 0 }],
    related: ['every', 'get_uptime'],
    example: `config
  led = output(pin: 4)
end

every 2s
  led.set_state(true)
  sleep(100ms)
  led.set_state(false)
end`,
  },
  get_uptime: {
    topic: 'time',
    parameters: [],
    returns: 'duration',
    related: ['get_timestamp', 'sleep', 'get_status'],
    example: `every 1min
  let hours = get_uptime() / 1h
  publish_value("up", hours, unit: "h")
end`,
  },
  get_timestamp: {
    topic: 'time',
    parameters: [],
    returns: 'number',
    unit: 'ms',
    related: ['format_time', 'get_uptime'],
    example: `every 1min
  print(get_timestamp())
end`,
  },
  get_hour: {
    topic: 'time',
    parameters: [],
    returns: 'number',
    related: ['get_minute', 'get_weekday', 'is_time_between', 'at'],
    example: `every 1min
  publish_value("pm", get_hour() >= 12)
end`,
  },
  get_minute: {
    topic: 'time',
    parameters: [],
    returns: 'number',
    related: ['get_hour', 'format_time', 'at'],
    example: `every 1min
  if get_minute() == 0
    print(format_time())
  end
end`,
  },
  get_weekday: {
    topic: 'time',
    parameters: [],
    returns: 'number',
    related: ['get_hour', 'at', 'is_time_between'],
    example: `at 06:45
  if get_weekday() <= 5
    print(format_time())
  end
end`,
  },
  format_time: {
    topic: 'time',
    parameters: [
      { name: 'pattern', type: 'string', default: 'HH:mm' },
      { name: 'timestamp', type: 'number', unit: 'ms', default: null },
    ],
    returns: 'string',
    related: ['get_timestamp', 'format_number'],
    example: `every 1min
  print(format_time())
  print(format_time("YYYY-MM-DD"))
end`,
  },
  is_time_between: {
    topic: 'time',
    parameters: [
      { name: 'from', type: 'time' },
      { name: 'until', type: 'time' },
    ],
    returns: 'bool',
    related: ['at', 'get_hour', 'get_weekday'],
    example: `config
  lamp = relay(pin: 4)
end

every 10s
  lamp.set_state(
    is_time_between(22:00, 06:00)
  )
end`,
  },
  set_location: {
    topic: 'time',
    parameters: [
      { name: 'lat', type: 'number', min: -90, max: 90, unit: '°' },
      { name: 'lon', type: 'number', min: -180, max: 180, unit: '°' },
    ],
    related: ['at', 'is_time_between'],
    example: `set_location(52.52, 13.4)

at sunset
  print(format_time())
end`,
  },
} as const satisfies Record<string, CommandDefinition>;
