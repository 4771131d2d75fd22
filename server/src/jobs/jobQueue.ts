import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run as startRunner,
  type CronItem,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database, Queryable } from '../database/database';
import { SECOND_MS } from '../runtime/clock';

export const JOB_RECOVERY_INTERVAL_MS = 5 * SECOND_MS;
const CONCURRENCY = 8;

interface EnqueueOptions {
  delayMs?: number;
  /** `name:deviceId` or `name:userId`, then any more parts. Replaces a waiting job of that key. */
  key?: string;
  /** Defaults to 25. The delay after attempt n is e^n seconds. */
  maxAttempts?: number;
}

export interface Job<Payload> {
  /** Pass a transaction to commit the job together with the rows that it is about. */
  enqueue(database: Queryable, payload: Payload, options?: EnqueueOptions): Promise<void>;
}

/** Cancels the jobs whose key names one of these devices or users. */
export async function cancelRelatedJobs(database: Queryable, ids: string[]): Promise<void> {
  await database.execute(
    `SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
     WHERE split_part(key, ':', 2) = ANY($1)`,
    [ids],
  );
}

/** Durable jobs that run at least once, on any instance. A handler that throws is retried. */
export class JobQueue {
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private runner: Runner | undefined;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  define<Payload>(name: string, handler: (payload: Payload) => Promise<void>): Job<Payload> {
    this.taskList[name] = (payload) => handler(payload as Payload);
    return {
      async enqueue(database, payload, { delayMs = 0, key, maxAttempts } = {}) {
        await database.execute(
          `SELECT graphile_worker.add_job(
             $1, $2, run_at => now() + $3 * interval '1 ms', job_key => $4, max_attempts => $5)`,
          [name, JSON.stringify(payload), delayMs, key, maxAttempts],
        );
      },
    };
  }

  /** Runs `handler` on one instance whenever `cronPattern` matches, in UTC. */
  schedule(name: string, cronPattern: string, handler: () => Promise<void>): void {
    this.taskList[name] = handler;
    this.cronItems.push({ task: name, match: cronPattern, options: { jobKey: name } });
  }

  async start(): Promise<void> {
    const runner = await startRunner({
      pgPool: this.database.pool,
      concurrency: CONCURRENCY,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      events: this.createWorkerEvents(),
      logger: this.createWorkerLogger(),
      noHandleSignals: true,
      // Unbatched, a result that cannot be recorded is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    this.runner = runner;
    void runner.promise
      .catch((error: unknown) => this.logger.error({ error }, 'Job runner stopped'))
      .finally(() => (this.runner = undefined));
  }

  async stop(): Promise<void> {
    await this.runner?.stop();
    await this.database.pool.end();
  }

  /**
   * Restarts a runner that a database outage stopped, and releases the jobs of instances that
   * died, which graphile-worker alone would leave locked for four hours.
   */
  async recover(): Promise<void> {
    if (!this.runner) await this.start();
    await this.database.execute(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs
       WHERE locked_at < now() - interval '5 minutes'
          OR (locked_by IS NOT NULL AND pg_try_advisory_xact_lock(hashtext(locked_by)))
       HAVING count(*) > 0`,
    );
  }

  /** Holds an advisory lock on the runner's connection, which tells `recover` that it is alive. */
  private createWorkerEvents(): WorkerEvents {
    const events: WorkerEvents = new EventEmitter();
    return events.on('pool:listen:success', ({ client, workerPool }) => {
      // The runner is about to send LISTEN, and a client takes one query at a time.
      client.once('drain', () => {
        client
          .query('SELECT pg_advisory_lock_shared(hashtext($1))', [workerPool.id])
          .catch((error: unknown) => this.logger.warn({ error }, 'Job runner lock failed'));
      });
    });
  }

  private createWorkerLogger(): WorkerLogger {
    return new WorkerLogger(() => (level: string, message: string) => {
      this.logger[level === 'error' ? 'warn' : 'debug']({ source: 'jobs' }, message);
    });
  }
}
