import { Sleep, type Task, type TaskStatus, type Value } from '@tinwire/language/board';
import type { CodedMessage } from '@tinwire/protocol';
import type { Clock, Timer } from '../hardware/system';
import { TimerGroup } from '../hardware/timerGroup';
import { describeError } from './errors';

/** A slice ends after either limit. The time limit covers slow calls, such as drawing a display. */
const SLICE_INSTRUCTION_COUNT = 2_000;
const SLICE_DURATION_MS = 10;
const INSTRUCTIONS_PER_CLOCK_READ = 50;

/** A task that fills this many slices in a row is spinning, and pauses for longer between them. */
const SPINNING_SLICE_COUNT = 1_000;
const SPINNING_PAUSE_MS = 20;

type TaskEndListener = (error: CodedMessage | null) => void;

/** Runs a script's tasks in short slices, and owns its timers so that `stop` ends everything. */
export class Scheduler {
  private readonly tasks = new Map<Task, TaskEndListener>();
  private readonly timers: TimerGroup;
  private runningTask: Task | null = null;
  isStopped = false;

  constructor(readonly clock: Clock) {
    this.timers = new TimerGroup(clock);
  }

  /** The line of the statement that is executing, or 0. */
  get runningLine(): number {
    return this.runningTask?.line ?? 0;
  }

  /** Never fires early, and never after `stop`. */
  setTimer(callback: () => void, delayMs: number): Timer {
    return this.timers.setTimeout(callback, delayMs);
  }

  /** Runs the first slice at once. `onEnd` is not called for a task that is cancelled. */
  startTask(task: Task, onEnd: TaskEndListener): void {
    if (this.isStopped) return;
    this.tasks.set(task, onEnd);
    this.continueTask(task);
  }

  cancelTask(task: Task): void {
    this.tasks.delete(task);
  }

  listTaskValues(): Value[] {
    return [...this.tasks.keys()].flatMap((task) => task.stack);
  }

  stop(): void {
    this.isStopped = true;
    this.tasks.clear();
    this.timers.close();
  }

  /** @param callResult The value of the call that suspended the task, if one did. */
  private continueTask(task: Task, callResult?: Value, fullSliceCount = 0): void {
    if (!this.tasks.has(task)) return;
    let status: TaskStatus;
    try {
      if (callResult !== undefined) task.resume(callResult);
      status = this.runSlice(task);
    } catch (error) {
      return this.endTask(task, describeError(error, task.line));
    }

    if (status === 'finished') {
      this.endTask(task, null);
    } else if (status === 'preempted') {
      const pauseMs = fullSliceCount < SPINNING_SLICE_COUNT ? 0 : SPINNING_PAUSE_MS;
      this.setTimer(() => this.continueTask(task, undefined, fullSliceCount + 1), pauseMs);
    } else if (status instanceof Sleep) {
      this.setTimer(() => this.continueTask(task, null), status.durationMs);
    } else {
      // The timer keeps a loop over promises that settle at once from starving the event loop.
      status.then(
        (value) => this.setTimer(() => this.continueTask(task, value), 0),
        (error: unknown) => this.endTask(task, describeError(error, task.line)),
      );
    }
  }

  private runSlice(task: Task): TaskStatus {
    const deadlineMs = this.clock.getUptimeMs() + SLICE_DURATION_MS;
    this.runningTask = task;
    try {
      for (let count = 0; count < SLICE_INSTRUCTION_COUNT; count += INSTRUCTIONS_PER_CLOCK_READ) {
        const status = task.run(INSTRUCTIONS_PER_CLOCK_READ);
        if (status !== 'preempted' || this.clock.getUptimeMs() >= deadlineMs) return status;
      }
      return 'preempted';
    } finally {
      this.runningTask = null;
    }
  }

  private endTask(task: Task, error: CodedMessage | null): void {
    const onEnd = this.tasks.get(task);
    this.tasks.delete(task);
    onEnd?.(error);
  }
}
