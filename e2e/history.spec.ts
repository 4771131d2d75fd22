import { readFile } from 'node:fs/promises';
import { connectTestBoard, getPoint, getTile, startPress, storeHistory } from './pages/dashboard';
import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

async function openChart({ app, account, server }, values, intervalMs = HOUR_MS) {
  const { device, board } = await connectTestBoard(account, [{ key: 'temp', unit: '°C' }]);
  await storeHistory(server, { deviceId: device.id, key: 'temp', intervalMs }, values);
  await startConnected(app, device.path);
  await getTile(app, 'Temp').click();
  const chart = app.getByRole('img', { name: 'Chart of Temp' });
  await chart.waitFor();
  return { board, chart };
}

/** The board moved 1.1 km north, and reported that three hours ago. */
async function openMap({ app, account, server }) {
  const { device, board } = await connectTestBoard(account, [{ key: 'bike', type: 'position' }]);
  await storeHistory(server, { deviceId: device.id, key: 'bike', intervalMs: 3 * HOUR_MS }, [
    { lat: 52.5, lon: 13.4 },
    { lat: 52.51, lon: 13.4 },
  ]);
  await startConnected(app, device.path);
  await getTile(app, 'Bike').click();
  await app.getByText('52.51000, 13.40000').waitFor();
  return { board };
}

function getStatistic(page, label) {
  return page.getByText(label, { exact: true }).locator('..');
}

async function pinchOpen(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await dispatchTouches('touchStart', [-10, 10]);
  for (let offset = 20; offset <= 140; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}

test('the statistics follow the chosen range', async ({ app, account, server }) => {
  await openChart({ app, account, server }, [95, ...Array(99).fill(20)]);
  await expect(getStatistic(app, 'Highest')).toContainText('20 °C');

  await app.getByRole('tab', { name: '30 d' }).click();

  await expect(getStatistic(app, 'Highest')).toContainText('95 °C');
});

test('a new value extends an open chart', async ({ app, account, server }) => {
  const { board } = await openChart({ app, account, server }, [20, 22]);

  await board.publishPoints({ key: 'temp', value: 30, ts: Date.now() });

  await expect(getStatistic(app, 'Average')).toContainText('24 °C');
});

test('the chart of a board that just started opens at 1 h', async ({ app, account, server }) => {
  await openChart({ app, account, server }, [20, 21, 22], MINUTE_MS);

  await expect(app.getByRole('tab', { name: '1 h', selected: true })).toBeVisible();
});

test('a pinch fetches finer data', async ({ app, account, server }) => {
  const { chart } = await openChart({ app, account, server }, Array(23).fill(20));
  const bucketWidthsMs = [];
  await app.route('**/telemetry?*', async (route) => {
    const response = await route.fetch();
    bucketWidthsMs.push((await response.json()).bucketMs);
    await route.fulfill({ response });
  });

  const center = await getPoint(chart);
  await pinchOpen(app, center);
  await pinchOpen(app, center);

  await expect.poll(() => Math.min(...bucketWidthsMs)).toBeLessThan(2 * MINUTE_MS);
  await app.unrouteAll({ behavior: 'ignoreErrors' });
});

test('holding the chart reads the value under the finger', async ({ app, account, server }) => {
  const values = [...Array(12).fill(11.5), ...Array(11).fill(28.5)];
  const { chart } = await openChart({ app, account, server }, values);

  await startPress(app, await getPoint(chart, 0.2));

  await expect(app.getByText(/^(Today|Yesterday) \d/).locator('..')).toContainText('11.5 °C');
});

test('the range is exported as CSV', async ({ app, account, server }) => {
  await openChart({ app, account, server }, [20.5, -3]);

  const download = app.waitForEvent('download');
  await app.getByRole('button', { name: 'Export as CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^time,value\r\n.+Z,20\.5\r\n.+Z,-3\r\n$/);
});

test('acceptance 10: the map refuses a period of 25 h and takes 24 h', async ({
  app,
  account,
  server,
}) => {
  await openMap({ app, account, server });
  await app.getByRole('tab', { name: 'Custom' }).click();

  await app.getByLabel('Length in hours').fill('25');
  await app.getByRole('button', { name: 'Show track' }).click();
  await expect(app.getByRole('alert')).toHaveText('Choose a period of up to 24 hours.');

  await app.getByLabel('Length in hours').fill('24');
  await app.getByRole('button', { name: 'Show track' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(getStatistic(app, 'Distance')).toContainText('1.1 km');
});

test('a period without positions says so', async ({ app, account, server }) => {
  await openMap({ app, account, server });

  await app.getByRole('button', { name: 'Earlier period' }).click();

  await expect(app.getByText('No positions in this period')).toBeVisible();
});

test('live positions extend the track without their noise', async ({ app, account, server }) => {
  const { board } = await openMap({ app, account, server });
  const startTs = Date.now() - MINUTE_MS;
  const positions = [
    { lat: 52.52, lon: 13.4 },
    { lat: 0, lon: 0 },
    { lat: 53.5, lon: 13.4 },
    { lat: 52.53, lon: 13.4 },
  ];

  for (const [index, value] of positions.entries()) {
    await board.publishPoints({ key: 'bike', value, ts: startTs + index * 1000 });
  }

  await expect(getStatistic(app, 'Distance')).toContainText('3.3 km');
});
