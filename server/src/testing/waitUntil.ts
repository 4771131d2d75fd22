import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls until `condition` holds. Unlike Vitest's, it also serves browser tests and benchmarks. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 25_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${condition.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
