import type { Clock, Timer } from '@tinwire/device-runtime';
import SdkTimer from 'timer';
import { system } from '../bindings';

/** The SDK throws when a timer is cleared after it has fired or been cleared. */
class CancelableTimer implements Timer {
  sdkTimer?: SdkTimer;

  cancel(): void {
    SdkTimer.clear(this.sdkTimer);
    this.sdkTimer = undefined;
  }
}

export const clock: Clock = {
  getUptimeMs: system.getUptimeMs,
  setTimeout(callback, delayMs) {
    const timer = new CancelableTimer();
    timer.sdkTimer = SdkTimer.set(() => {
      timer.sdkTimer = undefined;
      callback();
    }, Math.ceil(delayMs));
    return timer;
  },
};

const POLL_INTERVAL_MS = 10;

/** The C bindings run in other tasks and interrupts, and never call into the engine from there. */
export function startPolling(poll: () => void): Timer {
  const timer = new CancelableTimer();
  timer.sdkTimer = SdkTimer.repeat(poll, POLL_INTERVAL_MS);
  return timer;
}
