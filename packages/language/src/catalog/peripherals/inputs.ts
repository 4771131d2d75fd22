import type { PeripheralDefinition } from '../types';
import { defineReading, INPUT_PIN, INVERTED } from './shared';

const PULL = { name: 'pull', type: 'string', choices: ['up', 'down', 'none'] } as const;
const DEBOUNCE = { name: 'debounce', type: 'duration', min: 0, max: 10_000 } as const;
const READ_STATE = { parameters: [], returns: 'bool' } as const;

export const INPUT_PERIPHERALS = {
  input: {
    topic: 'pins',
    parameters: [INPUT_PIN, { ...PULL, default: 'down' }, INVERTED, { ...DEBOUNCE, default: 20 }],
    methods: { read_state: READ_STATE },
    events: ['activate', 'deactivate'],
    related: ['button', 'counter', 'analog'],
    example: `config
  motion = input(pin: 4)
end

on motion.activate
  print("Something moved")
end

every 5s
  publish_value("motion", motion.read_state())
end`,
  },
  button: {
    topic: 'pins',
    parameters: [INPUT_PIN, INVERTED, { ...DEBOUNCE, default: 20 }],
    methods: { read_state: READ_STATE },
    events: ['press', 'release', 'long_press'],
    related: ['input', 'counter'],
    example: `config
  bell = button(pin: 4)
end

on bell.press
  print("Ding dong")
end`,
  },
  counter: {
    topic: 'pins',
    parameters: [INPUT_PIN, { ...PULL, default: 'up' }, { ...DEBOUNCE, default: 1 }],
    methods: {
      read_count: { parameters: [], returns: 'number' },
      read_frequency: defineReading('Hz'),
      reset_count: { parameters: [] },
    },
    related: ['input', 'button'],
    example: `config
  flow = counter(pin: 4)
end

every 10s
  let litres = flow.read_count() / 450
  publish_value("water", litres, unit: "L")
end`,
  },
  analog: {
    topic: 'pins',
    parameters: [{ name: 'pin', type: 'pin', role: 'analog' }],
    methods: { read_voltage: defineReading('V'), read_level: defineReading('%') },
    related: ['input', 'ina219', 'map_range'],
    example: `config
  knob = analog(pin: 4)
end

every 1s
  let level = knob.read_level()
  publish_value("knob", level, unit: "%")
end`,
  },
} as const satisfies Record<string, PeripheralDefinition>;
