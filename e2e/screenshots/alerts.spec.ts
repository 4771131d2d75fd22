import { insertAlert } from '@tinwire/server';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const ALERT_INTERVAL_MS = 7 * 3_600_000;
const NULL_CONDITION = { code: 'null-condition', parameters: {}, line: 14 };

const ALERTS_OF_EVERY_KIND = [
  {
    kind: 'limit',
    key: 'soil',
    value: 24,
    limit: 25,
    message: 'Soil is dry',
    parameters: { operator: '<', unit: '%' },
  },
  { kind: 'output_timeout', key: 'pump', parameters: { durationMs: 300_000 } },
  { kind: 'condition', key: 'door_open', message: 'The door is open' },
  {
    kind: 'sensor_fault',
    key: 'air',
    cause: { code: 'part-missing', parameters: { name: 'air' } },
  },
  { kind: 'script_failing', cause: NULL_CONDITION },
  { kind: 'script_rolled_back', key: 'greenhouse.tin', cause: NULL_CONDITION },
  { kind: 'online' },
  { kind: 'offline' },
];

test('alerts of the sample boards', async ({ app, account }) => {
  await account.addSampleDevices();
  await app.goto('/alerts');
  await app.getByText('Shop sign').waitFor();
  await captureScreen(app, 'alerts-list');

  await app.context().setOffline(true);
  await app.getByText('You are offline').waitFor();
  await captureScreen(app, 'alerts-offline');
});

test('history of one board', async ({ app, account, server }) => {
  const device = await account.createDevice({ name: 'Greenhouse' });
  const defaults = { key: '', value: null, limit: null, message: '', parameters: {} };
  for (const [index, alert] of ALERTS_OF_EVERY_KIND.entries()) {
    const ts = Date.now() - index * ALERT_INTERVAL_MS;
    await insertAlert(server.context.database, device.id, {
      ...defaults,
      ...alert,
      id: `${index}`,
      ts,
    });
  }
  await app.goto('/alerts');
  await app.getByRole('button', { name: 'Show all' }).click();
  await app.getByRole('heading', { name: 'Today' }).waitFor();
  await captureScreen(app, 'alerts-history');
});

test('empty states', async ({ app, account }) => {
  await app.goto('/alerts');
  await app.getByText('No alerts yet').waitFor();
  await captureScreen(app, 'alerts-no-boards');

  await account.addBoard();
  await app.getByText('All quiet').waitFor();
  await captureScreen(app, 'alerts-empty');
});

test('loading', async ({ app, server }) => {
  await app.route(`${server.url}/devices`, () => {});
  await app.goto('/alerts');
  await app.getByRole('heading', { name: 'Alerts' }).waitFor();
  await captureScreen(app, 'alerts-loading');
});

test('error', async ({ app, server }) => {
  await app.route(`${server.url}/devices`, (route) => route.fulfill({ status: 500 }));
  await app.goto('/alerts');
  await app.getByText('Could not load').waitFor();
  await captureScreen(app, 'alerts-error');
});

test.describe('without the permission', () => {
  test.use({ pushPermission: null });

  test('request and reminder', async ({ app, account }) => {
    await account.addBoard({ name: 'Greenhouse' });
    await app.goto('/devices');
    await app.getByRole('dialog').waitFor();
    await captureScreen(app, 'alerts-permission');

    await app.getByRole('button', { name: 'Not now' }).click();
    await app.getByRole('tab', { name: 'Alerts' }).click();
    await app.getByText('Notifications are off').waitFor();
    await captureScreen(app, 'alerts-notifications-off');
  });
});
