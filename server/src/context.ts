import { Router } from 'express';
import type { Logger } from 'pino';
import { EventBus } from './bus/eventBus';
import { createPool, Database } from './database/database';
import { DeviceGateway } from './gateway/deviceGateway';
import { Presence } from './gateway/presence';
import { AccountLimiter } from './http/accountLimiter';
import { Api } from './http/api';
import type { Infrastructure } from './infrastructure';
import { JobQueue } from './jobs/jobQueue';
import { CHECKED_CHARACTER_LIMIT } from './limits';
import { createMetrics } from './metrics/metrics';
import { BackgroundTasks } from './runtime/backgroundTasks';
import type { Clock } from './runtime/clock';
import { AppSockets } from './sockets/appSockets';

const DEFAULT_POOL_SIZE = 10;
const JOB_POOL_SIZE = 3;

export interface ServerSettings {
  databaseUrl: string;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  databasePoolSize?: number;
  isSignUpClosed?: boolean;
  /** Addresses or subnets whose X-Forwarded-For header is trusted. Defaults to loopback. */
  trustedProxies?: string;
  /** Further redirects of the `tinwire-mobile` client, which match exactly. */
  extraRedirectUris?: string[];
  corsOrigins?: string[];
  /** Holds what `npm run firmware:build` writes. Without it, no build is listed. */
  firmwareDirectory?: string;
}

/** What a feature receives when it registers its routes, frame handlers and jobs. */
export interface ServerContext extends Infrastructure {
  settings: ServerSettings;
  api: Api;
  /** For routes outside the protocol's `endpoints`, such as pages. */
  router: Router;
  appSockets: AppSockets;
  gateway: DeviceGateway;
  presence: Presence;
  jobs: JobQueue;
  /** A route consumes a script's length from this before it runs the checker. */
  checkLimiter: AccountLimiter;
}

export function createContext(
  settings: ServerSettings,
  clock: Clock,
  logger: Logger,
): ServerContext {
  const { databaseUrl, databasePoolSize = DEFAULT_POOL_SIZE } = settings;
  const infrastructure: Infrastructure = {
    database: new Database(createPool(databaseUrl, databasePoolSize, logger)),
    bus: new EventBus(databaseUrl, logger),
    clock,
    logger,
    metrics: createMetrics(),
    tasks: new BackgroundTasks(clock, logger),
  };
  const router = Router();
  const appSockets = new AppSockets(infrastructure);
  const presence = new Presence(infrastructure, appSockets);
  return {
    ...infrastructure,
    settings,
    api: new Api(infrastructure, router),
    router,
    appSockets,
    gateway: new DeviceGateway(infrastructure, presence),
    presence,
    checkLimiter: new AccountLimiter(CHECKED_CHARACTER_LIMIT, 'characters of script checks'),
    jobs: new JobQueue(new Database(createPool(databaseUrl, JOB_POOL_SIZE, logger)), logger),
  };
}
