import { expect, test } from 'vitest';
import { listUtcOffsets } from './utcOffsets';

const NOW = Date.parse('2025-01-15T12:00Z');

test('finds each transition to the minute', () => {
  expect(listUtcOffsets('Europe/Berlin', NOW).slice(0, 3)).toEqual([
    { startTs: Date.parse('2025-01-14T00:00Z'), offsetMinutes: 60 },
    { startTs: Date.parse('2025-03-30T01:00Z'), offsetMinutes: 120 },
    { startTs: Date.parse('2025-10-26T01:00Z'), offsetMinutes: 60 },
  ]);
});

test('finds a transition of half an hour', () => {
  expect(listUtcOffsets('Australia/Lord_Howe', NOW)[1]).toEqual({
    startTs: Date.parse('2025-04-05T15:00Z'),
    offsetMinutes: 630,
  });
});

test('gives a negative offset west of Greenwich', () => {
  expect(listUtcOffsets('America/St_Johns', NOW)[0].offsetMinutes).toBe(-210);
});

test('uses UTC for an account without a time zone', () => {
  expect(listUtcOffsets(null, NOW)).toMatchObject([{ offsetMinutes: 0 }]);
});
