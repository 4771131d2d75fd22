import {
  endpoints,
  MAX_BUCKET_COUNT,
  MAX_TRACK_POINT_COUNT,
  MAX_TRACK_WINDOW_MS,
} from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { importHistory } from './importHistory';
import { rollUpPoints } from './rollups';

/** A whole hour, so that it starts a bucket of any width up to an hour. */
const END_TS = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;

const server = await startTestServer();
const user = await server.createUser();
let board, device;

beforeEach(async () => {
  device = await user.createDevice();
  board = await device.connect();
});
afterAll(() => server.close());

/** The last of the points is at `END_TS - intervalMs`. */
const createPoints = (values, intervalMs = 1) =>
  values.map((value, index) => ({
    key: 'reading',
    value,
    ts: END_TS - (values.length - index) * intervalMs,
  }));

async function importPoints(type, points) {
  await board.declareVariables({ key: 'reading', type });
  await importHistory(server.database, device.id, 'reading', points);
}

function requestRange(route, windowMs = HOUR_MS) {
  const query = new URLSearchParams({ key: 'reading', startTs: END_TS - windowMs, endTs: END_TS });
  return user.request('GET', `${device.path}/${route}?${query}`);
}

describe('the history', () => {
  const WINDOWS_MS = [HOUR_MS, 6 * HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS];

  async function listBuckets(windowMs) {
    const { body } = await requestRange('telemetry', windowMs);
    return endpoints.getHistory.response.parse(body).buckets;
  }

  test.each(WINDOWS_MS)('of %d ms joins rolled-up points and newer ones', async (windowMs) => {
    const [first, ...others] = createPoints([1, 2, 9]);
    await board.publishPoints(first);
    await rollUpPoints(server.database);
    await board.publishPoints(...others);
    expect(await listBuckets(windowMs)).toMatchObject([{ min: 1, mean: 4, max: 9, count: 3 }]);
  });

  test.each(WINDOWS_MS)('of %d ms has at most 1,000 buckets', async (windowMs) => {
    await importPoints('number', createPoints(Array(2000).fill(1), windowMs / 2000));
    const { length } = await listBuckets(windowMs);
    expect(length).toSatisfy(() => length > MAX_BUCKET_COUNT / 2 && length <= MAX_BUCKET_COUNT);
  });

  test('of 30 days still shows a spike of one second', async () => {
    await importPoints('number', createPoints(Array(3600).fill(20).with(1234, 95), SECOND_MS));
    expect(await listBuckets(30 * DAY_MS)).toMatchObject([{ min: 20, max: 95 }]);
  });

  test('counts a bool as 0 or 1', async () => {
    await board.publishPoints(...createPoints([true, false, false, false]));
    expect(await listBuckets()).toMatchObject([{ min: 0, mean: 0.25, max: 1 }]);
  });

  test('has a mean that is too small for a double', async () => {
    await board.publishPoints(...createPoints([5e-324, 0, 0]));
    expect(await listBuckets()).toMatchObject([{ mean: 0 }]);
  });

  test('of a string is empty', async () => {
    await board.publishPoints(...createPoints(['open']));
    expect(await listBuckets(DAY_MS)).toEqual([]);
  });

  test('is refused for a range that ends before it starts', async () => {
    const { body } = await requestRange('telemetry', -1);
    expect(body.error.message).toBe('endTs - startTs must be greater than 0, got -1');
  });
});

describe('the CSV export', () => {
  const TIME = new Date(END_TS - 1).toISOString();
  const exportCsv = async () => (await requestRange('telemetry.csv')).body.toString();

  test.each([
    [-18.5, `time,value\r\n${TIME},-18.5\r\n`],
    [false, `time,value\r\n${TIME},false\r\n`],
    ['a "b",\nc', `\ufefftime,value\r\n${TIME},"a ""b"",\nc"\r\n`],
    [{ lat: 52.5, lon: -13.4 }, `time,lat,lon\r\n${TIME},52.5,-13.4\r\n`],
  ])('writes the value %j', async (value, expectedCsv) => {
    await board.publishPoints(...createPoints([value]));
    expect(await exportCsv()).toBe(expectedCsv);
  });

  test('keeps a spreadsheet from running text as a formula', async () => {
    await board.publishPoints(...createPoints(['=1+1']));
    expect(await exportCsv()).toContain(",'=1+1");
  });

  test('has each point of a long range once, in order', async () => {
    const values = Array.from({ length: 12_000 }, (_, index) => index);
    await importPoints('number', createPoints(values));
    const rows = (await exportCsv()).trim().split('\r\n').slice(1);
    expect(rows.map((row) => Number(row.split(',')[1]))).toEqual(values);
  });
});

describe('the track', () => {
  const BERLIN = { lat: 52.52, lon: 13.405 };
  const PARIS = { lat: 48.857, lon: 2.352 };
  const getTrack = async (windowMs) => (await requestRange('track', windowMs)).body;

  test('leaves out noise', async () => {
    const positions = [{ lat: 0, lon: 0 }, BERLIN, PARIS, BERLIN];
    await board.publishPoints(...createPoints(positions, SECOND_MS));
    expect(await getTrack()).toMatchObject([BERLIN, BERLIN]);
  });

  test('is thinned to 2,000 points', async () => {
    const positions = Array.from({ length: 6000 }, (_, index) => ({
      lat: 52 + Math.sin(index / 20) / 100,
      lon: 13 + index / 10_000,
    }));
    await importPoints('position', createPoints(positions, SECOND_MS));
    expect(await getTrack(MAX_TRACK_WINDOW_MS)).toHaveLength(MAX_TRACK_POINT_COUNT);
  });

  test('is empty for a period without positions', async () => {
    await board.publishPoints(...createPoints([BERLIN], HOUR_MS));
    expect(await getTrack(MINUTE_MS)).toEqual([]);
  });

  test('is refused for 25 hours', async () => {
    const { error } = await getTrack(25 * HOUR_MS);
    expect(error.message).toBe('endTs - startTs must be at most 86400000, got 90000000');
  });
});
