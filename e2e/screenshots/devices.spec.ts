import { connectTestBoard, swipeCard } from '../pages/dashboard';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { startInAirplaneMode } from '../support/network';

const LONGEST_NAME = 'Weather station behind the old tool shed';

test('boards that need attention', async ({ app, account }) => {
  const pressure = { key: 'pressure', unit: 'hPa', value: 1013.25 };
  const failing = await connectTestBoard(account, [pressure], LONGEST_NAME);
  failing.board.send({ type: 'script_status', state: 'failing', path: 'weather.tin' });
  const stopped = await connectTestBoard(account, [{ key: 'ph', value: 6.8 }], 'Aquarium');
  stopped.board.send({ type: 'script_status', state: 'stopped', path: 'aquarium.tin' });
  await account.createDevice({ name: 'Robot arm' });
  await app.goto('/devices');
  await app.getByText('The script is stopped').waitFor();
  await captureScreen(app, 'devices-attention');

  await swipeCard(app, 'Aquarium');
  await captureScreen(app, 'devices-swiped');
});

test('no boards', async ({ app }) => {
  await app.goto('/devices');
  await app.getByText('No boards yet').waitFor();
  await captureScreen(app, 'devices-empty');
});

test('loading, error and offline without saved data', async ({ app, server }) => {
  await app.route(`${server.url}/devices`, () => {});
  await app.goto('/devices');
  await app.getByRole('progressbar').waitFor();
  await captureScreen(app, 'devices-loading');

  await app.route(`${server.url}/devices`, (route) => route.fulfill({ status: 500 }));
  await app.reload();
  await app.getByText('Could not load').waitFor();
  await captureScreen(app, 'devices-error');

  await startInAirplaneMode(app, server, '/devices');
  await app.getByText('This is not saved').waitFor();
  await captureScreen(app, 'devices-offline-unsaved');
});

test('board settings', async ({ app, account }) => {
  const { device } = await connectTestBoard(account, [], 'Greenhouse');
  await app.goto(`${device.path}/settings`);
  await app.getByText('MAC address').waitFor();
  await captureScreen(app, 'board-settings-ready');

  await app.getByRole('button', { name: 'Rename board' }).click();
  await captureScreen(app, 'board-settings-rename');
  await app.getByRole('button', { name: 'Close' }).click();

  await app.getByRole('button', { name: 'Delete board' }).click();
  await captureScreen(app, 'board-settings-delete');
  await app.getByRole('button', { name: 'Cancel' }).click();

  await app.context().setOffline(true);
  await captureScreen(app, 'board-settings-offline');
});

test('dead ends', async ({ app }) => {
  await app.goto('/no-such-page');
  await app.getByText('This page does not exist').waitFor();
  await captureScreen(app, 'app-unknown-route');

  await app.goto(`/devices/${crypto.randomUUID()}`);
  await app.getByText('This board is gone').waitFor();
  await captureScreen(app, 'app-deleted-board');
});

test('render error', async ({ app, account }) => {
  await connectTestBoard(account, [{ key: 'temp', value: 21.5 }]);
  // The card cannot format its value without this.
  await app.addInitScript('delete Intl.NumberFormat.prototype.format');
  await app.goto('/devices');
  await app.getByText('Something went wrong').waitFor();
  await captureScreen(app, 'app-render-error');
});
