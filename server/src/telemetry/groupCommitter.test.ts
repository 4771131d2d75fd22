import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { GroupCommitter, MAX_QUEUED_POINT_COUNT } from './groupCommitter';

const server = await startTestServer();
afterAll(() => server.close());

const createPoint = (variableId, value = 1) => ({ variableId, value, ts: Date.now() });

function commitBatches(batches) {
  const committer = new GroupCommitter(server.context);
  const commitBatch = (points) =>
    new Promise((resolve) => {
      const isQueued = committer.tryEnqueue({
        points,
        onCommitted: () => resolve('committed'),
        onRejected: () => resolve('rejected'),
      });
      if (!isQueued) resolve('refused');
    });
  return Promise.all(batches.map(commitBatch));
}

test('commits the batches that arrive together in one transaction', async () => {
  await commitBatches([[createPoint(1)], [createPoint(2)], [createPoint(3)]]);
  const transactions = await server.database.queryRows(
    'SELECT count(*) FROM telemetry_points WHERE variable_id <= 3 GROUP BY xmin::text',
  );
  expect(transactions).toEqual([{ count: 3 }]);
});

test('commits the other batches when PostgreSQL rejects one', async () => {
  const batches = [[createPoint(4)], [createPoint(5, 'a\0b')], [createPoint(6)]];
  expect(await commitBatches(batches)).toEqual(['committed', 'rejected', 'committed']);
});

test('refuses a batch while the queue is full', async () => {
  const batches = [Array(MAX_QUEUED_POINT_COUNT).fill(createPoint(7)), [createPoint(8)]];
  expect(await commitBatches(batches)).toEqual(['committed', 'refused']);
});
