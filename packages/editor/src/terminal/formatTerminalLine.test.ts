import { expect, test } from 'vitest';
import { formatDayHeading } from './formatTerminalLine';

const MIDNIGHT_TS = new Date(2024, 2, 4).getTime();

test('the first line after midnight gets its date', () => {
  expect(formatDayHeading(MIDNIGHT_TS, MIDNIGHT_TS - 1, 'de')).toBe('Montag, 4. März');
});

test('a later line of the same day gets no date', () => {
  expect(formatDayHeading(MIDNIGHT_TS + 1, MIDNIGHT_TS, 'en')).toBeNull();
});

test('a log that starts before today starts with its date', () => {
  expect(formatDayHeading(MIDNIGHT_TS, undefined, 'en')).toBe('Monday, March 4');
});
