import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { MIN_SPLIT_POINT_COUNT, PointStore } from './pointStore';

const server = await startTestServer();
const store = new PointStore(server.database);
afterAll(() => server.close());

function createLargeInsert(ts) {
  return Array.from({ length: MIN_SPLIT_POINT_COUNT }, (_, variableId) => ({
    variableId,
    ts,
    value: 1,
  }));
}

test('a large insert stores every point', async () => {
  expect(await store.insertPoints(createLargeInsert(1000))).toBe(MIN_SPLIT_POINT_COUNT);
});

test('a large insert runs as two statements', async () => {
  await store.insertPoints(createLargeInsert(2000));
  const transactionCount = await server.database.execute(
    'SELECT DISTINCT xmin::text FROM telemetry_points WHERE ts = 2000',
  );
  expect(transactionCount).toBe(2);
});

test('repeating a large insert that was partly stored adds only the rest', async () => {
  const points = createLargeInsert(3000);
  await store.insertPoints(points.slice(0, -10));
  expect(await store.insertPoints(points)).toBe(10);
});
