import { setImmediate as waitForNextTurn, setTimeout as sleep } from 'node:timers/promises';
import { isDataError } from '../database/database';
import type { Infrastructure } from '../infrastructure';
import { SECOND_MS } from '../runtime/clock';
import { PointStore, type StoredPoint } from './pointStore';

/** Bounds the memory that points take while the database is slow or unreachable. */
export const MAX_QUEUED_POINT_COUNT = 100_000;
/** A commit costs as much CPU as dozens of points, so steady traffic is gathered for this long. */
const MIN_COMMIT_INTERVAL_MS = 10;
const RETRY_DELAY_MS = SECOND_MS / 2;

export interface PointBatch {
  points: StoredPoint[];
  onCommitted(): void;
  /** The database rejected the values, so resending them cannot help. */
  onRejected(): void;
}

/** `flatMap` is several times slower, and this runs for every point. */
function collectPoints(batches: PointBatch[]): StoredPoint[] {
  const points: StoredPoint[] = [];
  for (const batch of batches) {
    for (const point of batch.points) points.push(point);
  }
  return points;
}

/** Waits until the next group has been sent, so that PostgreSQL works in the meantime. */
async function acknowledgeBatches(batches: PointBatch[]): Promise<void> {
  await waitForNextTurn();
  for (const batch of batches) batch.onCommitted();
}

/** Commits the batches that arrive during one commit together in the next. */
export class GroupCommitter {
  private readonly store: PointStore;
  private queue: PointBatch[] = [];
  private queuedPointCount = 0;
  private isCommitting = false;

  constructor(private readonly infrastructure: Infrastructure) {
    this.store = new PointStore(infrastructure.database);
  }

  /** Returns false if the queue is full. */
  tryEnqueue(batch: PointBatch): boolean {
    if (this.queuedPointCount >= MAX_QUEUED_POINT_COUNT) return false;
    this.queue.push(batch);
    this.queuedPointCount += Math.max(1, batch.points.length);
    if (!this.isCommitting) this.infrastructure.tasks.run('commit-points', () => this.drainQueue());
    return true;
  }

  private async drainQueue(): Promise<void> {
    this.isCommitting = true;
    try {
      await waitForNextTurn();
      while (this.queue.length > 0) {
        const batches = this.queue;
        this.queue = [];
        this.queuedPointCount = 0;
        await Promise.all([this.commitBatches(batches), sleep(MIN_COMMIT_INTERVAL_MS)]);
      }
    } finally {
      this.isCommitting = false;
    }
  }

  /** Bisects a group that the database rejects, so that one board's batch fails alone. */
  private async commitBatches(batches: PointBatch[]): Promise<void> {
    if (await this.insertWithRetries(collectPoints(batches))) {
      this.infrastructure.tasks.run('acknowledge-points', () => acknowledgeBatches(batches));
    } else if (batches.length === 1) {
      batches[0]?.onRejected();
    } else {
      const middleIndex = Math.floor(batches.length / 2);
      await this.commitBatches(batches.slice(0, middleIndex));
      await this.commitBatches(batches.slice(middleIndex));
    }
  }

  /** Retries through an outage. Returns false if the database rejects the values. */
  private async insertWithRetries(points: StoredPoint[]): Promise<boolean> {
    const { logger, metrics, tasks } = this.infrastructure;
    const stopTimer = metrics.commitDuration.startTimer();
    for (;;) {
      try {
        metrics.storedPoints.inc(await this.store.insertPoints(points));
        stopTimer();
        return true;
      } catch (error) {
        logger.warn({ error, pointCount: points.length }, 'Telemetry commit failed');
        if (isDataError(error)) return false;
        await sleep(RETRY_DELAY_MS, undefined, { signal: tasks.shutdownSignal });
      }
    }
  }
}
