import { expect, test } from 'vitest';
import { parseRunArguments } from './runArguments';

test('--duration is a Tin duration', () => {
  expect(parseRunArguments(['a.tin', '--duration', '1.5min']).durationMs).toBe(90_000);
});

test.each([
  ['2027-07-01T12:00', '2027-07-01T10:00Z'],
  ['2027-07-01T12:00Z', '2027-07-01T12:00Z'],
])('--start %s in Berlin is %s', (start, expected) => {
  const { startTs } = parseRunArguments([
    'a.tin',
    '--start',
    start,
    '--time-zone',
    'Europe/Berlin',
  ]);
  expect(startTs).toBe(Date.parse(expected));
});

test.each([
  ['--duration', '10'],
  ['--duration', '-1s'],
  ['--duration', '1h 30min'],
  ['--start', 'tomorrow'],
  ['--time-zone', 'Berlin'],
])('%s=%s is refused by name', (option, value) => {
  expect(() => parseRunArguments(['a.tin', `${option}=${value}`])).toThrow(`${option} must`);
});

test('a missing file name is refused', () => {
  expect(() => parseRunArguments([])).toThrow('expected one FILE, got 0');
});
