import { Task, type CompiledHandler, type Environment } from '@tinwire/language/board';
import type { CodedMessage } from '@tinwire/protocol';
import { MAX_QUEUED_EVENT_COUNT } from '../drivers/driverContext';
import type { Scheduler } from './scheduler';

interface HandlerOptions {
  compiled: CompiledHandler;
  scheduler: Scheduler;
  environment: Environment;
  onRunEnd: (compiled: CompiledHandler, error: CodedMessage | null) => void;
}

/** Starts the runs of one `every`, `at` or `on` block, and never lets two of them overlap. */
export class Handler {
  readonly compiled: CompiledHandler;
  private state: 'disabled' | 'idle' | 'running' = 'disabled';
  private queuedRunCount: number;

  constructor(private readonly options: HandlerOptions) {
    this.compiled = options.compiled;
    // Each `on change` runs once at the start, so that outputs match their tiles.
    this.queuedRunCount = this.compiled.trigger.kind === 'change' ? 1 : 0;
  }

  /** Runs that were queued while the top-level code ran start now. */
  enable(): void {
    this.state = 'idle';
    this.startQueuedRun();
  }

  /** Starts a run, or skips it when the previous one has not ended. */
  startRun(): void {
    if (this.state !== 'idle') return;
    const { scheduler, environment, onRunEnd } = this.options;
    this.state = 'running';
    scheduler.startTask(new Task(this.compiled.body, environment), (error) => {
      this.state = 'idle';
      onRunEnd(this.compiled, error);
      if (this.queuedRunCount > 0) this.scheduleQueuedRun();
    });
  }

  /** Changes of a control collapse into one run, which sees the newest value. */
  queueRun(): void {
    const maxCount = this.compiled.trigger.kind === 'change' ? 1 : MAX_QUEUED_EVENT_COUNT;
    if (this.queuedRunCount === 0 && this.state === 'idle') this.scheduleQueuedRun();
    this.queuedRunCount = Math.min(this.queuedRunCount + 1, maxCount);
  }

  /** The caller may be another task, whose statement must end before this handler starts. */
  private scheduleQueuedRun(): void {
    this.options.scheduler.setTimer(() => this.startQueuedRun(), 0);
  }

  private startQueuedRun(): void {
    if (this.queuedRunCount === 0) return;
    this.queuedRunCount -= 1;
    this.startRun();
  }
}
