import { beforeEach, expect, test, vi } from 'vitest';
import { startDeviceRateLimiter } from './deviceRateLimiter';

let admit, runCleanUp;

beforeEach(() => {
  const infrastructure = {
    clock: { now: () => 1000 },
    tasks: { repeat: (_name, _intervalMs, task) => (runCleanUp = task) },
  };
  admit = startDeviceRateLimiter(infrastructure, { perSecond: 5, burst: 1 }, 'alert-rate-exceeded');
  admit(createConnection('pump'));
});

const createConnection = (deviceId) => ({ deviceId, reportRefusal: vi.fn() });

test('names the limit in its refusal', () => {
  const connection = createConnection('pump');
  admit(connection);
  expect(connection.reportRefusal.mock.calls).toEqual([['alert-rate-exceeded', { limit: 5 }]]);
});

test('counts each board separately', () => {
  expect(admit(createConnection('greenhouse'))).toBe(true);
});

test('does not renew the burst of a board that reconnects', () => {
  expect(admit(createConnection('pump'))).toBe(false);
});

test('keeps a used bucket through the clean-up', () => {
  runCleanUp();
  expect(admit(createConnection('pump'))).toBe(false);
});
