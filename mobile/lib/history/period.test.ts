import { shiftPeriod } from './period';

test('the earlier period ends where the current one starts', () => {
  expect(shiftPeriod({ durationMs: 100, endTs: null }, -1, 1000).endTs).toBe(900);
});

test('a step forward to the present follows the clock again', () => {
  expect(shiftPeriod({ durationMs: 100, endTs: 900 }, 1, 1005).endTs).toBeNull();
});
