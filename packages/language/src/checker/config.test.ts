import { describe, expect, test } from 'vitest';
import { applyQuickFixes } from './applyQuickFixes';
import { checkScript } from './checkScript';

const I2C_BUS = 'bus = i2c(sda: 6, scl: 7)';

function checkConfig(declarations, chip = 'S3') {
  return checkScript(['config', ...declarations, 'end'].join('\n'), chip);
}

describe('the position of the config block', () => {
  test('comments and blank lines may precede it', () => {
    expect(checkScript('# Greenhouse\n\nconfig\nend', 'S3')).toEqual([]);
  });

  test('a statement before it is one error', () => {
    expect(checkScript('led.set_state(true)\nconfig\nled = output(4)\nend', 'S3')).toMatchObject([
      { code: 'config-not-first', line: 2 },
    ]);
  });

  test('the fix moves it below the opening comment', () => {
    const { source } = applyQuickFixes('# Title\nprint(1)\nconfig\nend\nprint(2)', 'S3');

    expect(source).toBe('# Title\nconfig\nend\n\nprint(1)\nprint(2)');
  });

  test('a second block names the first', () => {
    expect(checkScript('config\nend\nconfig\nend', 'S3')).toMatchObject([
      { code: 'config-not-first', line: 3, parameters: { firstLine: 1 } },
    ]);
  });
});

test('a duplicate pin is reported at its second use, naming the first', () => {
  expect(checkConfig([I2C_BUS, 'fan = relay(pin: 7)'])).toMatchObject([
    {
      code: 'duplicate-pin',
      line: 3,
      column: 18,
      parameters: { pin: 7, firstName: 'bus', firstLine: 2 },
    },
  ]);
});

test('the fixes of two wrong pins offer two different free pins', () => {
  const diagnostics = checkConfig(['a = relay(22)', 'b = relay(23)', 'c = relay(4)']);

  expect(diagnostics.map(({ fix }) => fix.edits[0].insert)).toEqual(['5', '6']);
});

test.each([
  ['fan = realy(pin: 4)', 'unknown-peripheral', 'relay'],
  ['ring = neopixel(pin: 4)', 'unknown-peripheral', 'led_strip'],
  ['fan = relay(gpio: 4)', 'unknown-argument', 'pin'],
  ['fan = relay(pin: GPIO4)', 'config-not-literal', '4'],
  ['door = input(pin: 4, pull: "UP")', 'invalid-value', '"up"'],
])('%s is the one error %s, fixed with %s', (declaration, code, insert) => {
  expect(checkConfig([declaration])).toMatchObject([{ code, fix: { edits: [{ insert }] } }]);
});

test.each([
  [['fan = relay()'], 'missing-argument', { argument: 'pin' }],
  [['fan = relay(pin: 2 + 2)'], 'config-not-literal', { argument: 'pin' }],
  [['fan = relay(pin: 4.5)'], 'invalid-pin', { pin: 4.5 }],
  [['fan = relay(pin: 4, max_on_duration: 5)'], 'missing-duration-unit', {}],
  [['air = bme280(sda: 8, scl: 9)'], 'missing-argument', { reason: 'bus' }],
  [['air = bme280(bus: i2c)'], 'missing-argument', { reason: 'bus' }],
  [[I2C_BUS, 'air = bme280()'], 'missing-argument', { argument: 'bus' }],
  [['air = bme280(bus: bus)', I2C_BUS], 'unknown-name', { reason: 'declared-later' }],
  [['bus = spi(sck: 4)', 'air = bme280(bus: bus)'], 'type-mismatch', { bus: 'i2c' }],
  [
    ['bus = spi(sck: 4)', 'oven = max31855(bus: bus, cs: 5)'],
    'missing-argument',
    { argument: 'miso' },
  ],
])('%j is the one error %s', (declarations, code, parameters) => {
  expect(checkConfig(declarations)).toMatchObject([{ severity: 'error', code, parameters }]);
});

test('the uses of an unknown peripheral are not reported again', () => {
  const source =
    'config\nair = dht11(pin: 4)\nend\nprint(air.read_temperature())\non air.ready\nend';

  expect(checkScript(source, 'S3')).toMatchObject([{ code: 'unknown-peripheral' }]);
});

test.each(['C3', 'S3_NOPSRAM'])('a camera is one error on the %s', (chip) => {
  expect(checkConfig(['lens = camera(sda: 40)'], chip)).toMatchObject([
    { code: 'unsupported-peripheral' },
  ]);
});
