import { expect, test, vi } from 'vitest';
import { ConnectionRateLimiter } from './connectionRateLimiter';

const stoppedClock = { now: () => 1000 };

function createLimiter() {
  return new ConnectionRateLimiter(stoppedClock, { perSecond: 5, burst: 1 }, 'alert-rate-exceeded');
}

test('refuses a frame past the limit and names the limit', () => {
  const limiter = createLimiter();
  const connection = { reportRefusal: vi.fn() };
  limiter.admitFrame(connection);

  expect(limiter.admitFrame(connection)).toBe(false);
  expect(connection.reportRefusal.mock.calls).toEqual([['alert-rate-exceeded', { limit: 5 }]]);
});

test('counts each connection separately', () => {
  const limiter = createLimiter();
  limiter.admitFrame({});

  expect(limiter.admitFrame({})).toBe(true);
});
