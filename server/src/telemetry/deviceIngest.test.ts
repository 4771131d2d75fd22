import { MAX_POINTS_PER_FRAME } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { POINT_RATE_LIMIT } from '../limits';
import { DAY_MS } from '../runtime/clock';
import { startTestServer } from '../testing';
import { listRollupMismatches, listStoredPoints } from '../testing/storedTelemetry';

let board, device, now, refusalCodes;
const server = await startTestServer({
  configure: ({ gateway }) => gateway.onRefusal(({ code }) => void refusalCodes.push(code)),
});
const user = await server.createUser();

beforeEach(async () => {
  device = await user.createDevice();
  board = await device.connect();
  await board.declareVariables({ key: 'temp' });
  now = Date.now();
  refusalCodes = [];
});
afterAll(() => server.close());

const createPoint = (value, ts = now) => ({ key: 'temp', value, ts });
const listPoints = () => listStoredPoints(server.database, device.id);
const listValues = async () => (await listPoints()).map(({ value }) => value);
const getCurrentValue = async () =>
  (await user.request('GET', `${device.path}/variables`)).body[0].lastValue;

test.each([0.1 + 0.2, -5e-324, false, '', 'NULL', '"a\\b", {ü} 🌱', { lat: 52.52, lon: -13.405 }])(
  'the value %j is stored exactly by the time of its acknowledgement',
  async (value) => {
    await board.publishPoints({ key: 'reading', value, ts: now });
    expect(await listPoints()).toEqual([{ key: 'reading', value, ts: now }]);
  },
);

test('a point reaches the app', async () => {
  const app = await user.connectApp();
  await board.publishPoints(createPoint(21.5));
  expect(await app.waitForFrame('variable')).toEqual({
    type: 'variable',
    deviceId: device.id,
    ...createPoint(21.5),
  });
});

describe('a resent point', () => {
  beforeEach(async () => {
    await board.publishPoints(createPoint(1), createPoint(1));
    await (await device.connect()).publishPoints(createPoint(1));
  });

  test('is stored once', async () => {
    expect(await listValues()).toEqual([1]);
  });

  test('counts once in the rollups', async () => {
    expect(await listRollupMismatches(server.database)).toEqual([]);
  });
});

describe('a late point', () => {
  let app;

  beforeEach(async () => {
    await board.publishPoints(createPoint(2));
    app = await user.connectApp();
    board = await device.connect();
    await board.publishPoints(createPoint(1, now - 3 * DAY_MS));
  });

  test('enters the history', async () => {
    expect(await listValues()).toEqual([1, 2]);
  });

  test('does not replace the current value', async () => {
    expect(await getCurrentValue()).toBe(2);
  });

  test('is not sent to the app', async () => {
    await board.publishPoints(createPoint(3, now + 1));
    expect((await app.waitForFrame('variable')).value).toBe(3);
  });
});

describe('a board whose clock is in the future', () => {
  test.each([DAY_MS, 9e15 - 2e12])('by %d ms has its point stored at arrival', async (offsetMs) => {
    await board.publishPoints(createPoint(1, now + offsetMs));
    const [{ ts }] = await listPoints();
    expect(ts).toSatisfy(() => ts >= now && ts <= Date.now());
  });

  test('keeps every point of a frame, in order', async () => {
    await board.publishPoints(
      ...[1, 2, 3].map((value) => createPoint(value, now + DAY_MS + value)),
    );
    expect(await listValues()).toEqual([1, 2, 3]);
  });

  test('has a resent point stored once', async () => {
    await board.publishPoints(createPoint(1, now + DAY_MS));
    await (await device.connect()).publishPoints(createPoint(1, now + DAY_MS));
    expect(await listValues()).toEqual([1]);
  });

  test('shows current values again once its clock is corrected', async () => {
    await board.publishPoints(createPoint(1, now + DAY_MS));
    await board.publishPoints(createPoint(2, Date.now() + 1));
    expect(await getCurrentValue()).toBe(2);
  });
});

test.each([
  ['a NUL in a string', { key: 'text', value: 'a\0b' }, 'frame-invalid'],
  ['a lone surrogate', { key: 'text', value: '\ud83c' }, 'frame-invalid'],
  ['null, as JSON writes NaN', { value: null }, 'frame-invalid'],
  ['a negative time', { ts: -1 }, 'frame-invalid'],
  ['a fractional time', { ts: Date.now() + 0.5 }, 'frame-invalid'],
  ['an absurd time', { ts: 1e300 }, 'frame-invalid'],
  ['a time in 1970', { ts: 5000 }, 'point-too-old'],
  ['a value of another type', { value: 'warm' }, 'point-type-mismatch'],
  ['a number that would overflow a sum', { value: Number.MAX_VALUE }, 'point-out-of-range'],
])('a point with %s is refused alone', async (_description, fields, expectedCode) => {
  await board.publishPoints({ ...createPoint(1, now - 1), ...fields }, createPoint(2));
  expect(await listValues()).toEqual([2]);
  expect(refusalCodes).toEqual([expectedCode]);
});

test('points past the rate limit are refused', async () => {
  const points = Array(MAX_POINTS_PER_FRAME).fill(createPoint(1));
  const frameCount = (2 * POINT_RATE_LIMIT.burst) / MAX_POINTS_PER_FRAME;
  for (let index = 0; index < frameCount; index++) await board.publishPoints(...points);
  expect(refusalCodes).toEqual(['point-rate-exceeded']);
});
