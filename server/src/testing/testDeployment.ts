import { createPool, Database } from '../database/database';
import { systemClock } from '../runtime/clock';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';
import { testLogger } from './testServer';
import { createTestUser } from './testUser';

type ProcessOptions = Partial<Parameters<typeof startServerProcess>[0]>;

/** A database of its own with server processes on it, for what needs a real process. */
export async function createTestDeployment(defaultOptions: ProcessOptions = {}) {
  const testDatabase = await createTestDatabase();
  const databaseUrl = testDatabase.url;
  const database = new Database(createPool(databaseUrl, 2, testLogger));
  const servers: ServerProcess[] = [];
  return {
    database,
    databaseUrl,
    /** The first server migrates the database. */
    async startServer(options?: ProcessOptions) {
      const server = await startServerProcess({ databaseUrl, ...defaultOptions, ...options });
      servers.push(server);
      return server;
    },
    createUser: ({ url }: ServerProcess) => createTestUser({ url, database, clock: systemClock }),
    async close() {
      await Promise.all(servers.map((server) => server.stop()));
      await database.pool.end();
      await testDatabase.drop();
    },
  };
}

export type TestDeployment = Awaited<ReturnType<typeof createTestDeployment>>;
