import { describe, expect, test } from 'vitest';
import { checkScript } from './checkScript';
import { CHIP_PROFILES, isSuitablePin } from './chips';

const CANDIDATE_PINS = parsePins('0-63');

/** Follows `docs/en/api-reference/peripherals/gpio/<chip>.inc` of ESP-IDF. */
const PIN_TABLE = [
  {
    chip: 'CLASSIC',
    valid: '0-19 21-23 25-27 32-39',
    inputOnly: '34-39',
    reserved: '6-11',
    psram: '16 17',
    strapping: '0 2 5 12 15',
    usb: '',
    analog: '32-39',
  },
  {
    chip: 'S3',
    valid: '0-21 26-48',
    inputOnly: '',
    reserved: '26-32',
    psram: '33-37',
    strapping: '0 3 45 46',
    usb: '19 20',
    analog: '1-10',
  },
  {
    chip: 'C3',
    valid: '0-21',
    inputOnly: '',
    reserved: '14-17',
    psram: '12 13',
    strapping: '2 8 9',
    usb: '18 19',
    analog: '0-4',
  },
  {
    chip: 'C6',
    valid: '0-30',
    inputOnly: '',
    reserved: '24-30',
    psram: '',
    strapping: '4 5 8 9 15',
    usb: '12 13',
    analog: '0-6',
  },
  {
    chip: 'P4',
    valid: '0-54',
    inputOnly: '',
    reserved: '14-19 54',
    psram: '',
    strapping: '34-38',
    usb: '24 25',
    analog: '20-23 49-53',
  },
];

function parsePins(ranges) {
  return [...ranges.matchAll(/(\d+)(?:-(\d+))?/g)].flatMap(([, first, last = first]) =>
    Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index),
  );
}

function checkPart(call, chip) {
  return checkScript(`config\npart = ${call}\nend`, chip);
}

describe.each(PIN_TABLE)('$chip', ({ chip, ...pins }) => {
  test.each([
    ['error', 'reserved-pin', pins.reserved],
    ['error', 'input-only-pin', pins.inputOnly],
    ['warning', 'psram-pin', pins.psram],
    ['warning', 'strapping-pin', pins.strapping],
    ['warning', 'usb-pin', pins.usb],
  ])('an output gets the %s %s on exactly the pins "%s"', (severity, code, expectedPins) => {
    const reportedPins = CANDIDATE_PINS.filter((pin) => {
      const [diagnostic] = checkPart(`output(${pin})`, chip);
      return diagnostic?.code === code && diagnostic.severity === severity;
    });

    expect(reportedPins).toEqual(parsePins(expectedPins));
  });

  test(`has exactly the pins ${pins.valid}`, () => {
    const validPins = CANDIDATE_PINS.filter(
      (pin) => checkPart(`output(${pin})`, chip)[0]?.code !== 'invalid-pin',
    );

    expect(validPins).toEqual(parsePins(pins.valid));
  });

  test(`measures a voltage on exactly the pins ${pins.analog}`, () => {
    const analogPins = CANDIDATE_PINS.filter(
      (pin) => checkPart(`analog(${pin})`, chip)[0]?.severity !== 'error',
    );

    expect(analogPins).toEqual(parsePins(pins.analog));
  });

  test('proposes only pins without a restriction', () => {
    const { preferredPins } = CHIP_PROFILES[chip];

    expect(preferredPins.filter((pin) => !isSuitablePin(chip, pin, { role: 'input' }))).toEqual([]);
  });
});

test('a pin without an ADC lists those that have one', () => {
  expect(checkPart('analog(4)', 'CLASSIC')).toMatchObject([
    { code: 'no-adc-pin', parameters: { pins: '32–39' }, fix: { edits: [{ insert: '32' }] } },
  ]);
});

test('a button on a pin without a pull resistor gets a warning', () => {
  expect(checkPart('button(34)', 'CLASSIC')).toMatchObject([
    { severity: 'warning', code: 'no-pull-pin' },
  ]);
});

test('an input that needs no pull resistor may use an input-only pin', () => {
  expect(checkPart('input(34, pull: "none")', 'CLASSIC')).toEqual([]);
});

test('the console pins of the classic chip get a warning', () => {
  expect(checkPart('output(1)', 'CLASSIC')).toMatchObject([
    { severity: 'warning', code: 'serial-pin' },
  ]);
});
