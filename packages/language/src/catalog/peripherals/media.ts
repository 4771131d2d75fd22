import type { PeripheralDefinition } from '../types';
import { defineAddress, I2C_BUS, PERCENTAGE, PLAY_TONE, TURN_OFF } from './shared';

const PATH = { name: 'path', type: 'string' } as const;
const VOLUME = { name: 'volume', ...PERCENTAGE } as const;

export const MEDIA_PERIPHERALS = {
  speaker: {
    topic: 'media',
    parameters: [
      { name: 'bclk', type: 'pin', role: 'output' },
      { name: 'lrclk', type: 'pin', role: 'output' },
      { name: 'dout', type: 'pin', role: 'output' },
      { name: 'mclk', type: 'pin', role: 'output', default: null },
      { name: 'amplifier', type: 'pin', role: 'output', default: null },
      // A bus is given only for a board with an ES8311 codec.
      { ...I2C_BUS, default: null },
      defineAddress([0x18, 0x19]),
      { ...VOLUME, default: 50 },
    ],
    methods: {
      play_tone: PLAY_TONE,
      play_file: { parameters: [PATH], drivesOutput: true },
      set_volume: { parameters: [VOLUME], drivesOutput: true },
      turn_off: TURN_OFF,
    },
    resources: { i2s: 1 },
    related: ['buzzer', 'i2c'],
    example: `config
  sound = speaker(bclk: 5, lrclk: 6, dout: 7)
end

sound.play_tone(659, 300ms)
sound.play_tone(523, 600ms)`,
  },
  camera: {
    topic: 'media',
    parameters: [
      { name: 'sda', type: 'pin', role: 'output' },
      { name: 'scl', type: 'pin', role: 'output' },
      { name: 'xclk', type: 'pin', role: 'output' },
      { name: 'pclk', type: 'pin', role: 'input' },
      { name: 'vsync', type: 'pin', role: 'input' },
      { name: 'href', type: 'pin', role: 'input' },
      { name: 'd0', type: 'pin', role: 'input' },
      { name: 'd1', type: 'pin', role: 'input' },
      { name: 'd2', type: 'pin', role: 'input' },
      { name: 'd3', type: 'pin', role: 'input' },
      { name: 'd4', type: 'pin', role: 'input' },
      { name: 'd5', type: 'pin', role: 'input' },
      { name: 'd6', type: 'pin', role: 'input' },
      { name: 'd7', type: 'pin', role: 'input' },
      { name: 'power_down', type: 'pin', role: 'output', default: null },
      { name: 'reset', type: 'pin', role: 'output', default: null },
      {
        name: 'resolution',
        type: 'string',
        choices: ['320x240', '640x480', '800x600', '1280x720'],
        default: '640x480',
      },
    ],
    methods: { save_photo: { parameters: [PATH] } },
    chips: ['S3', 'CLASSIC'],
    // The classic chip reads the pixels through an I2S controller.
    resources: { camera: 1, i2c: 1, i2s: 1, pwm: 1 },
    related: ['button', 'speaker'],
    example: `config
  lens = camera(
    sda: 4, scl: 5, xclk: 15, pclk: 13,
    vsync: 6, href: 7,
    d0: 11, d1: 9, d2: 8, d3: 10,
    d4: 12, d5: 18, d6: 17, d7: 16
  )
end

every 1h
  lens.save_photo("latest.jpg")
end`,
  },
} as const satisfies Record<string, PeripheralDefinition>;
