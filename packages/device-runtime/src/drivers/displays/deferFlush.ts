import type { DriverContext } from '../driverContext';

/**
 * Returns a function that runs `flush` once after the current task has paused. All that a handler
 * draws in one run thus appears together, and scripts need no `show` command.
 */
export function deferFlush(context: DriverContext, flush: () => void): () => void {
  let isScheduled = false;
  return () => {
    if (isScheduled) return;
    isScheduled = true;
    context.setTimeout(() => {
      isScheduled = false;
      flush();
    }, 0);
  };
}
