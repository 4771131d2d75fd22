import { evaluateExpression } from '@tinwire/simulator';
import { expect, test } from 'vitest';

// Sunday 23:45 in UTC is Monday 01:45 for this owner.
const OWNER_CLOCK = {
  startTs: Date.parse('2027-01-03T23:45:09Z'),
  getUtcOffsetMs: () => 7_200_000,
};

test.each([
  ['get_timestamp()', String(OWNER_CLOCK.startTs)],
  ['get_hour()', '1'],
  ['get_minute()', '45'],
  ['get_weekday()', '1'],
  ['format_time()', '01:45'],
  ['format_time("YYYY-MM-DD HH:mm:ss")', '2027-01-04 01:45:09'],
  ['format_time(timestamp: get_timestamp() + 1h)', '02:45'],
  ['is_time_between(01:00, 02:00)', 'true'],
])("%s is %s in the owner's time zone", async (expression, expected) => {
  expect(await evaluateExpression(expression, OWNER_CLOCK)).toBe(expected);
});

test('Sunday is weekday 7', async () => {
  expect(await evaluateExpression('get_weekday()', { startTs: OWNER_CLOCK.startTs })).toBe('7');
});

test.each([
  ['07:30, 07:32', '07:29', 'false'],
  ['07:30, 07:32', '07:30', 'true'],
  ['07:30, 07:32', '07:32', 'false'],
  ['22:00, 06:00', '23:00', 'true'],
  ['22:00, 06:00', '05:59', 'true'],
  ['22:00, 06:00', '12:00', 'false'],
])('is_time_between(%s) at %s is %s', async (range, time, expected) => {
  const startTs = Date.parse(`2027-01-01T${time}Z`);
  expect(await evaluateExpression(`is_time_between(${range})`, { startTs })).toBe(expected);
});

test.each([
  ['get_timestamp()', 'null'],
  ['get_hour()', 'null'],
  ['get_minute()', 'null'],
  ['get_weekday()', 'null'],
  ['format_time()', 'null'],
  ['is_time_between(00:00, 23:59)', 'false'],
  ['get_uptime()', '0'],
])('%s is %s while the clock is unknown', async (expression, expected) => {
  expect(await evaluateExpression(expression, { startTs: null })).toBe(expected);
});
