import { formatUtcOffset, getTimeZoneCity, matchesTimeZone } from './timeZones';

test('takes the city from the last part of a name', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test.each([
  [60, 'UTC+1'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

test('finds a city that is typed with accents and spaces', () => {
  expect(matchesTimeZone('America/Sao_Paulo', ' são paulo')).toBe(true);
});

test('does not match another city', () => {
  expect(matchesTimeZone('Europe/Berlin', 'Paris')).toBe(false);
});
