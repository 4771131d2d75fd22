import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { JOB_RECOVERY_INTERVAL_MS } from '../jobs/jobQueue';
import { migrateDatabase } from '../migrate';
import { createLogger } from '../runtime/logger';
import { createTestDatabase, startTestServer, waitUntil } from '../testing';
import { startDatabaseProxy } from './testing/tcpProxy';

let log;
const logger = createLogger('warn', { write: (line) => (log += line) });
const testDatabase = await createTestDatabase();
await migrateDatabase(testDatabase.url, logger);
let handler, job, proxy, server;

beforeEach(async () => {
  log = '';
  handler = vi.fn(async () => {});
  proxy = await startDatabaseProxy(testDatabase.url);
  server = await startTestServer({
    logger,
    settings: { databaseUrl: proxy.url },
    configure: ({ jobs }) => (job = jobs.define('test-job', handler)),
  });
});
afterEach(async () => {
  await server.close();
  await proxy.close();
});
afterAll(() => testDatabase.drop());

test.each([
  ['success', () => Promise.resolve()],
  ['failure', () => Promise.reject(new Error('The service is down'))],
])('a job whose %s cannot be recorded runs again after the outage', async (_outcome, finishJob) => {
  const enqueued = job.enqueue(server.database, {});
  handler.mockImplementationOnce(async () => {
    await enqueued;
    proxy.resetConnections();
    return finishJob();
  });
  await waitUntil(() => /Failed to (complete|fail) jobs/.test(log));

  proxy.resumeForwarding();
  await server.advanceTime(JOB_RECOVERY_INTERVAL_MS);

  await expect.poll(() => handler.mock.calls, { timeout: 25_000 }).toHaveLength(2);
});
