import type { Logger } from 'pino';
import type { Clock } from './clock';

type Task = () => Promise<unknown> | void;

/** Work in this process that no request waits for. Failures are logged, and shutdown awaits it. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<void>>();
  private readonly timerCancellers: (() => void)[] = [];
  private readonly shutdownController = new AbortController();
  /** Tells a long task to stop early. */
  readonly shutdownSignal = this.shutdownController.signal;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  run(name: string, task: Task): void {
    void this.track(name, task);
  }

  /** Runs `task` every `intervalMs` on this instance. A run never overlaps the previous one. */
  repeat(name: string, intervalMs: number, task: Task): void {
    let currentRun: Promise<void> | undefined;
    const startRun = () =>
      (currentRun ??= this.track(name, task).finally(() => (currentRun = undefined)));
    this.timerCancellers.push(this.clock.setInterval(startRun, intervalMs));
  }

  async stop(): Promise<void> {
    this.shutdownController.abort();
    for (const cancelTimer of this.timerCancellers) cancelTimer();
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }

  private track(name: string, task: Task): Promise<void> {
    const run = this.runAndLog(name, task).finally(() => this.runningTasks.delete(run));
    this.runningTasks.add(run);
    return run;
  }

  private async runAndLog(name: string, task: Task): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.logger.error({ error, task: name }, 'Background task failed');
    }
  }
}
