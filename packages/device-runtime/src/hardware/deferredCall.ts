import type { Clock } from './system';

/** Runs `callback` once for any number of `schedule` calls made before it is due. */
export class DeferredCall {
  private isScheduled = false;

  constructor(
    private readonly clock: Pick<Clock, 'setTimeout'>,
    private readonly callback: () => void,
  ) {}

  /** By default the call follows the current turn of the event loop. */
  schedule(delayMs = 0): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    this.clock.setTimeout(() => {
      this.isScheduled = false;
      this.callback();
    }, delayMs);
  }
}
