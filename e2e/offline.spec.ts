import { pollStorage } from './pages/common';
import { connectTestBoard, getTile } from './pages/dashboard';
import { expect, test } from './support/fixtures';
import { startConnected, startInAirplaneMode } from './support/network';

const WEEK_MS = 7 * 86_400_000;
const TEMP = { key: 'temp', unit: '°C', value: 21.5 };
const OFFLINE_BANNER = 'You are offline. Showing saved data.';

/** Opens Devices, and waits until the app has saved the dashboard and a live value of 23.75. */
async function fillCache(app, account) {
  const { board } = await connectTestBoard(account, [TEMP]);
  await startConnected(app, '/devices');
  await pollStorage(app).toContain('variableKey');
  await board.publishPoints({ key: 'temp', value: 23.75, ts: Date.now() });
  await pollStorage(app).toContain('"value":23.75');
}

async function signOut(app) {
  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.waitForURL('/sign-in');
}

test('a cold start in airplane mode a week later shows the last values', async ({
  app,
  account,
  server,
}) => {
  await fillCache(app, account);
  await app.clock.setSystemTime(Date.now() + WEEK_MS + 60_000);

  await startInAirplaneMode(app, server, '/');
  await app.getByRole('button', { name: 'Workbench' }).click();

  await expect(getTile(app, 'Temp')).toContainText('23.75 °C');
  await expect(getTile(app, 'Temp')).toContainText('7 d ago');
});

test('an unreachable server shows the banner over the saved boards', async ({
  app,
  account,
  server,
}) => {
  await fillCache(app, account);
  await app.route(`${server.url}/**`, (route) => route.abort());
  await app.routeWebSocket(/\/ws\/app/, (socket) => socket.close());

  await app.reload();

  await expect(app.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(app.getByRole('button', { name: 'Workbench' })).toContainText('Unknown');
});

test('a reconnect fetches what changed while the phone was offline', async ({ app, account }) => {
  const { device, board } = await connectTestBoard(account, [TEMP]);
  await app.goto(device.path);
  await getTile(app, 'Temp').waitFor();
  await app.context().setOffline(true);
  await app.getByText(OFFLINE_BANNER).waitFor();
  await board.declareVariables({ key: 'temp' }, { key: 'humidity' });
  await board.publishPoints({ key: 'temp', value: 18.25, ts: Date.now() });

  await app.context().setOffline(false);

  await expect(app.getByRole('group')).toHaveText([/Temp.*18\.25/, /Humidity/]);
  await expect(app.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('signing out clears the saved boards and values', async ({ app, account }) => {
  await fillCache(app, account);

  await signOut(app);

  await pollStorage(app).not.toMatch(/Workbench|23\.75|@example\.com/);
});

test('a sign-out while offline ends the session once the phone is online', async ({
  app,
  account,
}) => {
  await fillCache(app, account);
  await app.context().setOffline(true);
  await signOut(app);
  expect(await account.request('GET', '/me')).toMatchObject({ status: 200 });

  await app.context().setOffline(false);

  await expect.poll(() => account.request('GET', '/me')).toMatchObject({ status: 401 });
});
