import { getFixedT } from 'i18next';
import { createFormatters } from './formatters';

const getFormatters = (languageTag) =>
  createFormatters({ t: getFixedT(languageTag), languageTag, uses24HourClock: true });

test.each([
  [0, '0'],
  [0.1 + 0.2, '0.3'],
  [0.004_213, '0.00421'],
  [-18.4, '−18.4'],
  [1013.254, '1,013.25'],
  [1_234_567.8, '1,234,568'],
  [1.5e15, '1.5e15'],
])('formats the measurement %d as %s', (value, expected) => {
  expect(getFormatters('en').formatMeasurement(value)).toBe(expected);
});

test('a measurement has the separators of the language', () => {
  expect(getFormatters('de').formatMeasurement(1013.25)).toBe('1.013,25');
});

test('a range within one day names the day once', () => {
  const [startTs, endTs] = [9, 11].map((hours) => new Date(2020, 4, 17, hours).getTime());
  expect(getFormatters('en').formatTimeRange(startTs, endTs)).toBe('May 17, 2020 09:00 – 11:00');
});
