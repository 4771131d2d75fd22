import { parsePeriod } from './parsePeriod';

const NOW = new Date('2027-01-08T12:00').getTime();
const FIELDS = { dayTs: new Date('2027-01-03T17:45:10').getTime(), startTime: '9:30', hours: '2' };

const parseFields = (changes) =>
  parsePeriod({ ...FIELDS, ...changes }, { now: NOW, decimalSeparator: '.' });

test('a period starts at the given time of the given day', () => {
  expect(parseFields({ hours: '1,5 h' }).period).toEqual({
    durationMs: 5_400_000,
    endTs: new Date('2027-01-03T11:00').getTime(),
  });
});

test('a period may last exactly 24 hours', () => {
  expect(parseFields({ hours: '24' }).period.durationMs).toBe(86_400_000);
});

test('a period above 24 hours is refused', () => {
  expect(parseFields({ hours: '24.01' }).errors).toEqual({ hours: 'tooLong' });
});

test.each(['0', '-1', '', 'two'])('a length of %j hours is refused', (hours) => {
  expect(parseFields({ hours }).errors).toEqual({ hours: 'invalidLength' });
});

test('a period that starts in the future is refused', () => {
  expect(parseFields({ dayTs: NOW, startTime: '12:01' }).errors).toEqual({ startTime: 'future' });
});
