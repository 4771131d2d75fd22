import { describe, expect, test } from 'vitest';
import { checkScript } from './checkScript';
import { CHIP_PROFILES } from './chips';

const I2C_BUS = 'bus = i2c(sda: 6, scl: 7)';

function checkConfig(declarations, chip = 'S3') {
  return checkScript(['config', ...declarations, 'end'].join('\n'), chip);
}

describe.each([
  ['i2c', [I2C_BUS, 'other = i2c(4, 5)']],
  ['spi', ['a = spi(4)', 'b = spi(5)']],
  ['rmt', ['a = led_strip(4, 8)', 'b = led_strip(5, 8)', 'c = led_matrix(6)']],
])('the %s hardware of %j', (resource, declarations) => {
  test('fits an S3', () => {
    expect(checkConfig(declarations, 'S3')).toEqual([]);
  });

  test('exceeds that of a C3', () => {
    expect(checkConfig(declarations, 'C3')).toMatchObject([
      { code: 'limit-exceeded', parameters: { resource } },
    ]);
  });
});

describe('I2C addresses', () => {
  test('a repeated address names its first user', () => {
    expect(checkConfig([I2C_BUS, 'a = bme280(bus)', 'b = bme280(bus)'])).toMatchObject([
      { code: 'duplicate-address', parameters: { address: '0x76', firstName: 'a', firstLine: 3 } },
    ]);
  });

  test('a given address conflicts with the default of another type', () => {
    expect(checkConfig([I2C_BUS, 'a = sht3x(bus)', 'b = ina219(bus, 0x44)'])).toMatchObject([
      { code: 'duplicate-address' },
    ]);
  });

  test('one address may be used once on each bus', () => {
    const declarations = [I2C_BUS, 'other = i2c(8, 9)', 'a = bme280(bus)', 'b = bme280(other)'];

    expect(checkConfig(declarations)).toEqual([]);
  });
});

describe('SPI chip select lines', () => {
  /** Declares buses up to number `busNumber`, and `sensorCount` sensors on that one. */
  function checkSpiSensors(chip, busNumber, sensorCount) {
    const pins = [...CHIP_PROFILES[chip].preferredPins];
    const buses = Array.from(
      { length: busNumber },
      (_, index) => `bus${index + 1} = spi(sck: ${pins.shift()}, miso: ${pins.shift()})`,
    );
    const sensors = Array.from(
      { length: sensorCount },
      (_, index) => `oven${index} = max31855(bus${busNumber}, cs: ${pins.shift()})`,
    );
    return checkConfig([...buses, ...sensors], chip);
  }

  // Follows `SOC_SPI_PERIPH_CS_NUM` in `soc_caps.h` of ESP-IDF.
  describe.each([
    ['CLASSIC', 1, 3],
    ['CLASSIC', 2, 3],
    ['S3', 1, 6],
    ['S3', 2, 3],
    ['C3', 1, 6],
    ['C6', 1, 6],
    ['P4', 1, 6],
    ['P4', 2, 3],
  ])('on the %s, bus %i', (chip, busNumber, limit) => {
    test(`takes ${limit} peripherals`, () => {
      expect(checkSpiSensors(chip, busNumber, limit)).toEqual([]);
    });

    test(`refuses peripheral ${limit + 1}`, () => {
      expect(checkSpiSensors(chip, busNumber, limit + 1)).toMatchObject([
        {
          code: 'limit-exceeded',
          parameters: { reason: 'spi-devices', name: `bus${busNumber}`, limit },
        },
      ]);
    });
  });

  test("the bus's own cs pin takes a line", () => {
    const sensors = [21, 22, 23].map((pin) => `oven${pin} = max31855(bus, cs: ${pin})`);

    expect(checkConfig(['bus = spi(18, miso: 19, cs: 4)', ...sensors], 'CLASSIC')).toMatchObject([
      { line: 5, parameters: { reason: 'spi-devices' } },
    ]);
  });

  test('a peripheral on a surplus bus is not reported too', () => {
    expect(checkSpiSensors('C3', 2, 1)).toMatchObject([{ parameters: { reason: 'resource' } }]);
  });
});

describe('PWM timers', () => {
  const FOUR_FREQUENCIES = [
    'a = pwm(4, frequency: 100)',
    'b = pwm(5, frequency: 440)',
    'c = motor(6, 7)',
    'd = servo(8)',
  ];
  const FREQUENCY_ERROR = {
    code: 'limit-exceeded',
    line: 6,
    parameters: { reason: 'pwm-frequencies', limit: 4 },
  };

  test('a fifth frequency is an error', () => {
    expect(checkConfig([...FOUR_FREQUENCIES, 'e = pwm(9, frequency: 200)'])).toMatchObject([
      FREQUENCY_ERROR,
    ]);
  });

  test.each([
    ['a given frequency', 100],
    ['the default frequency', 1000],
    ["a servo's frequency", 50],
  ])('an output shares the timer of %s', (_owner, frequency) => {
    expect(checkConfig([...FOUR_FREQUENCIES, `e = pwm(9, frequency: ${frequency})`])).toEqual([]);
  });

  test('each buzzer needs a timer of its own', () => {
    const buzzers = [4, 5, 6, 7, 8].map((pin) => `beeper_${pin} = buzzer(${pin})`);
    expect(checkConfig(buzzers)).toMatchObject([FREQUENCY_ERROR]);
  });

  test('the frequency of a bus takes no timer', () => {
    expect(checkConfig([...FOUR_FREQUENCIES, 'bus = i2c(9, 10, frequency: 100000)'])).toEqual([]);
  });
});
