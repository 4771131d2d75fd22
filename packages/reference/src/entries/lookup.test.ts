import {
  COMMANDS,
  getArgumentHint,
  getCompletions,
  KEYWORDS,
  PERIPHERALS,
} from '@tinwire/language';
import { LOCALES } from '@tinwire/protocol';
import { describe, expect, test } from 'vitest';
import { describeReference, findReferenceEntry, getReferenceEntries } from './lookup';

const MEMBER_IDS = Object.entries(PERIPHERALS).flatMap(([type, { methods, events = [] }]) =>
  [...Object.keys(methods), ...events].map((name) => `${type}.${name}`),
);

function listCodeSpans({ details, wiring }) {
  return (details ?? wiring?.note ?? '').match(/`[^`]*`/g)?.sort();
}

test.each(LOCALES)('%s covers every keyword, command, peripheral, method and event', (locale) => {
  const ids = [...KEYWORDS, ...Object.keys(COMMANDS), ...Object.keys(PERIPHERALS), ...MEMBER_IDS];

  expect(ids.filter((id) => !findReferenceEntry(id, locale)?.summary)).toEqual([]);
});

describe.each(LOCALES.filter((locale) => locale !== 'en'))('%s', (locale) => {
  const englishEntries = getReferenceEntries('en');

  test('leaves no description in English', () => {
    const listTexts = ({ summary, details, wiring, args }) =>
      [summary, details, wiring?.note, ...args.map(({ desc }) => desc)].filter(Boolean);
    const englishTexts = new Set(englishEntries.flatMap(listTexts));

    const texts = getReferenceEntries(locale).flatMap(listTexts);

    expect(texts.filter((text) => englishTexts.has(text))).toEqual([]);
  });

  test('quotes the same code as English', () => {
    expect(getReferenceEntries(locale).map(listCodeSpans)).toEqual(
      englishEntries.map(listCodeSpans),
    );
  });
});

test('no two entries share an id', () => {
  const ids = getReferenceEntries('en').map(({ id }) => id);

  expect([...new Set(ids)]).toEqual(ids);
});

test('every related id is an entry', () => {
  const relatedIds = getReferenceEntries('en').flatMap(({ related }) => related);

  expect(relatedIds.filter((id) => !findReferenceEntry(id, 'en'))).toEqual([]);
});

test.each(['teleport', 'constructor', ''])('%j has no entry', (id) => {
  expect(findReferenceEntry(id, 'en')).toBeUndefined();
});

test.each([
  ['round', 'round(value, decimals: 0)'],
  ['max', 'max(values…)'],
  ['analog', 'name = analog(pin: …)'],
  ['servo.set_angle', 'vent.set_angle(angle)'],
  ['i2c', 'name = i2c(\n  sda: …,\n  scl: …,\n  frequency: 100000\n)'],
])('the syntax of %s follows the catalog', (id, expectedSyntax) => {
  expect(findReferenceEntry(id, 'en').syntax).toBe(expectedSyntax);
});

test('an argument shows its default and its range as a script writes them', () => {
  expect(findReferenceEntry('buzzer.play_tone', 'de').args).toMatchObject([
    { name: 'frequency', type: 'Zahl', isOptional: false, allowedValues: '20 … 8000 Hz' },
    { name: 'duration', type: 'Dauer', isOptional: true, defaultValue: '200ms' },
  ]);
});

test.each(Object.keys(PERIPHERALS))('the wiring of %s shows each pin of its example', (type) => {
  const { example, wiring } = findReferenceEntry(type, 'en');
  const pinNames = Object.values(PERIPHERALS)
    .flatMap(({ parameters }) => parameters)
    .flatMap((parameter) => (parameter.type === 'pin' ? parameter.name : []));
  const expectedPins = [...example.matchAll(/(\w+): (\d+)/g)]
    .filter(([, name]) => pinNames.includes(name))
    .map(([, , pin]) => `GPIO ${pin}`);

  const signalWires = wiring.wires.filter(({ kind }) => kind === 'signal');

  expect(new Set(signalWires.map(({ boardPin }) => boardPin))).toEqual(new Set(expectedPins));
});

test('the wiring divides the 5 V echo of an HC-SR04', () => {
  const { wires } = findReferenceEntry('hcsr04', 'en').wiring;

  expect(wires.filter(({ boardPin }) => boardPin === 'GPIO 5')).toMatchObject([
    { partPin: 'ECHO', resistor: '1 kΩ' },
    { partPin: 'GND', resistor: '2 kΩ' },
  ]);
});

describe('describeReference', () => {
  function describeOption(source, label) {
    const { options } = getCompletions(source, source.length);
    return describeReference(
      options.find((option) => option.label === label),
      'en',
    );
  }

  test('describes the argument at the cursor', () => {
    expect(describeReference(getArgumentHint('publish_value(', 14), 'de')).toBe(
      'Der Name der Kachel',
    );
  });

  test('describes a completed method', () => {
    expect(describeOption('config\nair = dht22(4)\nend\nair.', 'read_temperature')).toBe(
      'Temperature in °C',
    );
  });

  test('describes a completed argument', () => {
    expect(describeOption('round(1, ', 'decimals:')).toBe('How many digits follow the point');
  });

  test("gives no description for the script's own names", () => {
    expect(describeOption('let sleep = 1\nprint(', 'sleep')).toBeUndefined();
  });
});
