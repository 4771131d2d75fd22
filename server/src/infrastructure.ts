import type { Logger } from 'pino';
import type { EventBus } from './bus/eventBus';
import type { Database } from './database/database';
import type { Metrics } from './metrics/metrics';
import type { BackgroundTasks } from './runtime/backgroundTasks';
import type { Clock } from './runtime/clock';

/** The services that depend on no feature. */
export interface Infrastructure {
  database: Database;
  bus: EventBus;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  tasks: BackgroundTasks;
}
