import { connectTestBoard, swipeCard } from './pages/dashboard';
import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';

test('a card follows the first values of its board', async ({ app, account }) => {
  const { board } = await connectTestBoard(account, [{ key: 'temp', unit: '°C', value: 20.5 }]);
  await startConnected(app, '/devices');
  await app.getByText('20.5').waitFor();

  await board.publishPoints({ key: 'temp', value: 24.6, ts: Date.now() });

  await expect(app.getByRole('button', { name: 'Workbench' })).toContainText('24.6 °C');
});

test('a card turns offline when the heartbeats end', async ({ app, account }) => {
  const { device } = await account.addBoard();
  await startConnected(app, '/devices');
  await app.getByText('Online').waitFor();

  await account.takeOffline(device.id);

  await expect(app.getByRole('button', { name: 'Workbench' })).toContainText('Offline');
});

test('a card says that its script is failing', async ({ app, account }) => {
  const { board } = await connectTestBoard(account, []);
  await startConnected(app, '/devices');
  await app.getByText('Online').waitFor();

  board.send({ type: 'script_status', state: 'failing', path: 'main.tin' });

  await expect(app.getByText('The script is failing.')).toBeVisible();
});

test('a swipe on a card leads to renaming its board', async ({ app, account }) => {
  await connectTestBoard(account, []);
  await app.goto('/devices');

  await swipeCard(app, 'Workbench');
  await app.getByRole('button', { name: 'Rename' }).click();
  await app.getByRole('textbox', { name: 'Name' }).fill('  Tool shed ');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByRole('button', { name: 'Tool shed' })).toBeVisible();
});

test('a board that was never online offers to resume its set-up', async ({ app, account }) => {
  const device = await account.createDevice();
  await app.goto('/devices');

  await app.getByRole('button', { name: 'Resume set-up' }).click();

  await expect(app).toHaveURL(`/flash?deviceId=${device.id}`);
});

test('offline alerts are switched off in the board settings', async ({ app, account }) => {
  const { device } = await connectTestBoard(account, []);
  await app.goto(device.path);

  await app.getByRole('button', { name: 'Board settings' }).click();
  await app.getByRole('switch', { name: 'Offline alerts' }).click();

  await expect
    .poll(() => account.fetchBody(device.path))
    .toMatchObject({ offlineAlertsEnabled: false });
});
