import {
  connectTestBoard,
  getPoint,
  getTile,
  openTileOptions,
  startPress,
} from '../pages/dashboard';
import { capturePage, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const PUMP = { key: 'pump', type: 'bool', writable: true, value: false };
const VARIED_VARIABLES = [
  PUMP,
  { key: 'soil', unit: '%', value: 38, ageMs: 4 * 60_000 },
  { key: 'target', unit: '°C', writable: true, min: 15, max: 35, step: 0.5, value: 26.5 },
  { key: 'message', type: 'string', writable: true, value: 'Back at two, ring the bell' },
  { key: 'door_open', type: 'bool', value: true },
  { key: 'pressure_at_sea_level', unit: 'hPa', value: 1013.25 },
  { key: 'rain', unit: 'mm' },
];

test('the sample boards', async ({ app, account }) => {
  const [greenhouse, , bike, sign] = await account.addSampleDevices();
  await app.goto('/devices');
  await app
    .getByText('Closed')
    .or(app.getByText('Open', { exact: true }))
    .waitFor();
  await captureScreen(app, 'devices-list');
  await app.context().setOffline(true);
  await captureScreen(app, 'devices-offline');
  await app.context().setOffline(false);

  await app.goto(`/devices/${greenhouse.id}`);
  await app.getByText(/24\sh ·/).waitFor();
  await captureScreen(app, 'dashboard-live');
  await app.context().setOffline(true);
  await captureScreen(app, 'dashboard-offline');
  await getTile(app, 'Temp').click();
  await captureScreen(app, 'chart-offline');
  await app.context().setOffline(false);

  const chart = app.getByRole('img', { name: 'Chart of' });
  await chart.waitFor();
  await captureScreen(app, 'chart-day');
  await startPress(app, await getPoint(chart, 0.7));
  await app.getByText(/^(Today|Yesterday) \d/).waitFor();
  await capturePage(app, 'chart-held');
  await app.mouse.up();
  await app.getByRole('tab', { name: '30 d' }).click();
  await captureScreen(app, 'chart-month');
  await chart.dblclick();
  await captureScreen(app, 'chart-zoomed');
  await app.goto(`/devices/${greenhouse.id}/chart?variable=lights`);
  await chart.waitFor();
  await captureScreen(app, 'chart-bool');

  await app.goto(`/devices/${sign.id}`);
  await getTile(app, 'Message').waitFor();
  await captureScreen(app, 'dashboard-board-offline');

  await app.goto(`/devices/${bike.id}`);
  await getTile(app, 'Position').waitFor();
  await captureScreen(app, 'dashboard-map');
  await getTile(app, 'Position').click();
  await captureScreen(app, 'map-track');
  await app.context().setOffline(true);
  await captureScreen(app, 'map-offline');
  await app.context().setOffline(false);
  await app.getByRole('tab', { name: 'Custom' }).click();
  await app.getByLabel('Length in hours').fill('25');
  await app.getByRole('button', { name: 'Show track' }).click();
  await captureScreen(app, 'map-period');
});

test('tile states and sheets', async ({ app, account }) => {
  const oldVariable = { key: 'voltage', unit: 'V', value: 3.28 };
  const { device, board } = await connectTestBoard(account, [...VARIED_VARIABLES, oldVariable]);
  await board.declareVariables(...VARIED_VARIABLES);
  await app.goto(device.path);
  await getTile(app, 'Pump').waitFor();
  await captureScreen(app, 'dashboard-varied');

  await app.getByRole('switch').click();
  await capturePage(app, 'dashboard-pending');
  await app.getByRole('slider').click();
  await getTile(app, 'Target').getByText('Board did not confirm').waitFor();
  await captureScreen(app, 'dashboard-unconfirmed');

  await openTileOptions(app, 'Target');
  await captureScreen(app, 'dashboard-options');
  await app.getByRole('button', { name: 'Close' }).click();

  await getTile(app, 'Message').click();
  await captureScreen(app, 'dashboard-edit-text');
  await app.getByRole('button', { name: 'Close' }).click();

  board.send({ type: 'script_status', state: 'stopped', path: 'main.tin' });
  await app.getByRole('button', { name: 'Open terminal' }).waitFor();
  await captureScreen(app, 'dashboard-stopped');
});

test('dashboards without tiles', async ({ app, account }) => {
  const device = await account.createDevice({ name: 'Robot arm' });
  await app.goto(device.path);
  await app.getByText('Set-up is not finished').waitFor();
  await captureScreen(app, 'dashboard-provisioning');

  await device.connect();
  await app.getByText('No tiles yet').waitFor();
  await captureScreen(app, 'dashboard-empty');

  await app.goto(`${device.path}/chart?variable=temp`);
  await app.getByText('Nothing to show').waitFor();
  await captureScreen(app, 'chart-removed');
});

test('empty periods', async ({ app, account }) => {
  const variables = [{ key: 'temp' }, { key: 'position', type: 'position' }];
  const { device } = await connectTestBoard(account, variables);
  await app.goto(`${device.path}/chart?variable=temp`);
  await app.getByText('No values in this period').waitFor();
  await captureScreen(app, 'chart-empty');

  await app.goto(`${device.path}/map?variable=position`);
  await app.getByText('No positions in this period').waitFor();
  await captureScreen(app, 'map-empty');
});

for (const { screen, path, request } of [
  { screen: 'dashboard', path: '', request: /\/tiles$/ },
  { screen: 'chart', path: '/chart?variable=temp', request: /\/telemetry\?/ },
  { screen: 'map', path: '/map?variable=position', request: /\/track\?/ },
]) {
  test(`loading and error of the ${screen}`, async ({ app, account }) => {
    const { device } = await connectTestBoard(account, [
      { key: 'temp', unit: '°C', value: 21.5 },
      { key: 'position', type: 'position' },
    ]);
    await app.route(request, () => {});
    await app.goto(device.path + path);
    await app.getByRole('heading').waitFor();
    await captureScreen(app, `${screen}-loading`);

    await app.route(request, (route) => route.fulfill({ status: 500 }));
    await app.reload();
    await app.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(app, `${screen}-error`);
  });
}
