import { VirtualClock } from '@tinwire/simulator';
import { expect, test } from 'vitest';
import { TimerGroup } from './timerGroup';

const THOUSAND_HOURS_MS = 3_600_000_000;

/** `distortDelay` gives the delay that the platform's timer really takes. */
function startTimer(delayMs, distortDelay = (requestedMs) => requestedMs) {
  const clock = new VirtualClock();
  const group = new TimerGroup({
    getUptimeMs: () => clock.getUptimeMs(),
    setTimeout: (callback, requestedMs) => clock.setTimeout(callback, distortDelay(requestedMs)),
  });
  const firedAtMs = [];
  const recordTime = () => firedAtMs.push(clock.getUptimeMs());
  return { clock, group, firedAtMs, recordTime, timer: group.setTimeout(recordTime, delayMs) };
}

test('a delay beyond the range of a platform timer lasts its full time', () => {
  const overflow = (requestedMs) => (requestedMs < 2 ** 31 ? requestedMs : Infinity);
  const { clock, firedAtMs } = startTimer(THOUSAND_HOURS_MS, overflow);
  clock.advanceBySync(2 * THOUSAND_HOURS_MS);
  expect(firedAtMs).toEqual([THOUSAND_HOURS_MS]);
});

test('a platform timer that fires early does not shorten the delay', () => {
  const { clock, firedAtMs } = startTimer(100, (requestedMs) => requestedMs - 5);
  clock.advanceBySync(200);
  expect(firedAtMs).toEqual([100]);
});

test('a cancelled timer does not fire', () => {
  const { clock, firedAtMs, timer } = startTimer(100);
  timer.cancel();
  clock.advanceBySync(200);
  expect(firedAtMs).toEqual([]);
});

test('no timer fires after close, whether it was set before or after', () => {
  const { clock, group, firedAtMs, recordTime } = startTimer(100);
  group.close();
  group.setTimeout(recordTime, 50);
  clock.advanceBySync(200);
  expect(firedAtMs).toEqual([]);
});
