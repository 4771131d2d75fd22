import type { LevelWithSilent } from 'pino';
import type { ServerContext, ServerSettings } from '../context';
import { createServer, type ServerDependencies } from '../createServer';
import { migrateDatabase } from '../migrate';
import { createLogger } from '../runtime/logger';
import { findFreePort } from './findFreePort';
import { TestClock } from './testClock';
import { createTestDatabase } from './testDatabase';
import { createTestUser, signInTestUser, type TestUser } from './testUser';
import { waitUntil } from './waitUntil';

interface TestServerOptions extends Partial<Omit<ServerDependencies, 'settings' | 'clock'>> {
  /** With `databaseUrl`, the server joins that migrated database and leaves it in place. */
  settings?: Partial<ServerSettings>;
  clock?: TestClock;
  port?: number;
  /** Runs before the server listens, so it can add routes, hooks and jobs. */
  configure?: (context: ServerContext) => void;
}

/** Silent unless LOG_LEVEL is set. */
export const testLogger = createLogger((process.env.LOG_LEVEL ?? 'silent') as LevelWithSilent);

async function prepareDatabase(existingUrl: string | undefined) {
  if (existingUrl) return { url: existingUrl, drop: () => Promise.resolve() };
  const testDatabase = await createTestDatabase();
  await migrateDatabase(testDatabase.url, testLogger);
  return testDatabase;
}

/** The job queue reads PostgreSQL's clock, so its jobs are moved back instead. */
async function advanceJobs({ database }: ServerContext, durationMs: number): Promise<void> {
  await database.execute(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - $1 * interval '1 ms'),
            pg_notify('jobs:insert', json_build_object('count', 1, 'id', id)::text)
     FROM graphile_worker.jobs`,
    [durationMs],
  );
}

/** Starts the whole server on a loopback port and, by default, on a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { settings, clock = new TestClock(), port: requestedPort, configure, ...rest } = options;
  const testDatabase = await prepareDatabase(settings?.databaseUrl);
  const port = requestedPort ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const server = createServer({
    settings: { databaseUrl: testDatabase.url, publicUrl: url, databasePoolSize: 4, ...settings },
    logger: testLogger,
    clock,
    ...rest,
  });
  configure?.(server.context);
  await server.listen(port, '127.0.0.1');

  const target = { url, clock, database: server.context.database };
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.close());
  return {
    ...target,
    port,
    databaseUrl: testDatabase.url,
    context: server.context,
    createUser: (fields?: Parameters<typeof createTestUser>[1]) => createTestUser(target, fields),
    signIn: (user: TestUser) => signInTestUser(target, user),
    /** Jumps ahead, waits for the repeated tasks and lets delayed jobs become due. */
    async advanceTime(durationMs: number) {
      clock.offsetMs += durationMs;
      await advanceJobs(server.context, durationMs);
      await clock.runRepeatedTasks(durationMs);
    },
    /** Stops the server and keeps its database. */
    stop,
    async close() {
      await stop();
      await testDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a second instance on the database and clock of `server`, and waits for peer discovery. */
export async function startPeerServer(server: TestServer, options: TestServerOptions = {}) {
  const settings = { databaseUrl: server.databaseUrl, ...options.settings };
  const peer = await startTestServer({ ...options, clock: server.clock, settings });
  const [bus, peerBus] = [server.context.bus, peer.context.bus];
  await waitUntil(() => bus.hasPeer(peerBus.instanceId) && peerBus.hasPeer(bus.instanceId));
  return peer;
}
