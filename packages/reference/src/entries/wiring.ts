import type { PeripheralDeclaration, PeripheralType } from '@tinwire/language';
import type { Wire, Wiring } from './types';

interface Pinout {
  /** The label of the part in the diagram. The default is the type in capitals. */
  readonly partName?: string;
  /** Maps each label on the part to a supply pin, or to a pin argument in the example. */
  readonly pins: Readonly<Record<string, string>>;
  /** Resistors in series, by the label on the part. */
  readonly resistors?: Readonly<Record<string, string>>;
  /** A further resistor, from the pin of `argument` to a supply pin of the part. */
  readonly pull?: { argument: string; partPin: string; resistor: string };
}

const SUPPLY_KINDS: Readonly<Record<string, Wire['kind']>> = {
  '3V3': 'power',
  '5V': 'power',
  GND: 'ground',
};

const SUPPLY_3V3 = { VCC: '3V3', GND: 'GND' };
const SUPPLY_5V = { VCC: '5V', GND: 'GND' };
const I2C_MODULE: Pinout = { pins: { ...SUPPLY_3V3, SDA: 'sda', SCL: 'scl' } };
const LED: Pinout = {
  partName: 'LED',
  pins: { '+': 'pin', '−': 'GND' },
  resistors: { '+': '330 Ω' },
};
const CAMERA_ARGUMENTS = 'sda scl xclk pclk vsync href d0 d1 d2 d3 d4 d5 d6 d7'.split(' ');

const PINOUTS: Readonly<Record<PeripheralType, Pinout>> = {
  output: LED,
  relay: { pins: { ...SUPPLY_5V, IN: 'pin' } },
  pwm: LED,
  servo: { pins: { '+': '5V', '−': 'GND', SIG: 'pin' } },
  buzzer: { pins: { '+': 'pin', '−': 'GND' }, resistors: { '+': '220 Ω' } },
  motor: { partName: 'DRV8833', pins: { GND: 'GND', IN1: 'in1', IN2: 'in2' } },
  input: { partName: 'PIR', pins: { ...SUPPLY_5V, OUT: 'pin' } },
  button: { pins: { A: 'pin', B: 'GND' } },
  counter: { pins: { ...SUPPLY_3V3, OUT: 'pin' } },
  analog: { pins: { ...SUPPLY_3V3, OUT: 'pin' } },
  i2c: I2C_MODULE,
  spi: { pins: { ...SUPPLY_3V3, SCK: 'sck', MOSI: 'mosi', MISO: 'miso', CS: 'cs' } },
  uart: { pins: { GND: 'GND', TX: 'rx', RX: 'tx' } },
  bme280: I2C_MODULE,
  sht3x: I2C_MODULE,
  aht20: I2C_MODULE,
  bh1750: I2C_MODULE,
  scd4x: I2C_MODULE,
  ina219: I2C_MODULE,
  mpu6050: I2C_MODULE,
  max31855: { pins: { ...SUPPLY_3V3, SCK: 'sck', SO: 'miso', CS: 'cs' } },
  ds18b20: {
    pins: { VDD: '3V3', GND: 'GND', DQ: 'pin' },
    pull: { argument: 'pin', partPin: 'VDD', resistor: '4.7 kΩ' },
  },
  dht22: { pins: { ...SUPPLY_3V3, DATA: 'pin' } },
  hcsr04: {
    partName: 'HC-SR04',
    pins: { ...SUPPLY_5V, TRIG: 'trigger', ECHO: 'echo' },
    resistors: { ECHO: '1 kΩ' },
    pull: { argument: 'echo', partPin: 'GND', resistor: '2 kΩ' },
  },
  gps: { pins: { ...SUPPLY_3V3, TX: 'rx' } },
  ssd1306: I2C_MODULE,
  st7789: { pins: { ...SUPPLY_3V3, SCK: 'sck', MOSI: 'mosi', DC: 'dc', CS: 'cs', RES: 'reset' } },
  led_strip: {
    partName: 'WS2812',
    pins: { '5V': '5V', GND: 'GND', DIN: 'pin' },
    resistors: { DIN: '330 Ω' },
  },
  led_matrix: { partName: 'WS2812', pins: { GND: 'GND', DIN: 'pin' }, resistors: { DIN: '330 Ω' } },
  max7219: { pins: { ...SUPPLY_5V, DIN: 'mosi', CS: 'cs', CLK: 'sck' } },
  speaker: {
    partName: 'MAX98357A',
    pins: { VIN: '5V', GND: 'GND', BCLK: 'bclk', LRC: 'lrclk', DIN: 'dout' },
  },
  camera: {
    partName: 'OV2640',
    pins: Object.fromEntries(CAMERA_ARGUMENTS.map((name) => [name.toUpperCase(), name])),
  },
};

/** Takes the GPIO numbers from the example's `declarations`, so that the two always agree. */
export function createWiring(
  type: PeripheralType,
  declarations: readonly PeripheralDeclaration[],
  note: string,
): Wiring {
  function createWire(target: string, partPin: string, resistor?: string): Wire {
    const kind = SUPPLY_KINDS[target] ?? 'signal';
    const boardPin = kind === 'signal' ? `GPIO ${getPinNumber(declarations, target)}` : target;
    return { kind, boardPin, partPin, resistor };
  }

  const { partName = type.toUpperCase(), pins, resistors, pull } = PINOUTS[type];
  const wires = Object.entries(pins).map(([partPin, target]) =>
    createWire(target, partPin, resistors?.[partPin]),
  );
  if (pull) wires.push(createWire(pull.argument, pull.partPin, pull.resistor));
  return { partName, wires, note };
}

function getPinNumber(declarations: readonly PeripheralDeclaration[], argumentName: string) {
  const argument = declarations
    .flatMap(({ call }) => call.arguments)
    .find(({ name }) => name?.name === argumentName);
  if (argument?.value.kind !== 'literal') {
    throw new Error(`the example has no pin argument named ${argumentName}`);
  }
  return Number(argument.value.value);
}
