import { connectBoard, removeUsbSupport } from '../pages/boardSetup';
import { getHeading, pressButton } from '../pages/common';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('new board', async ({ app }) => {
  await app.goto('/flash');
  await getHeading(app, 'Plug in your board').waitFor();
  await captureScreen(app, 'flash-plug-in');

  await connectBoard(app, { model: 's3-n8' });
  await app.getByText('New board').waitFor();
  await captureScreen(app, 'flash-new-board');
});

test('known board', async ({ app, account }) => {
  const { device } = await account.addBoard({ name: 'Greenhouse' });
  await app.goto('/flash');
  await connectBoard(app, { mac: device.mac });
  await app.getByText('Known board').waitFor();
  await captureScreen(app, 'flash-known-board');

  await pressButton(app, 'Install Tinwire');
  await app.getByText('Makerspace').waitFor();
  await captureScreen(app, 'flash-keep-network');
});

test('unfinished board', async ({ app, account }) => {
  const { id, mac } = await account.createDevice();
  await app.goto(`/flash?deviceId=${id}`);
  await connectBoard(app, { mac });
  await app.getByText('Known board').waitFor();
  await captureScreen(app, 'flash-resume');
});

test('Wi-Fi change', async ({ app, account }) => {
  const device = await account.createDevice({ name: 'Greenhouse' });
  await app.goto(`/flash?deviceId=${device.id}&mode=wifi`);
  await getHeading(app, 'Plug in your board').waitFor();
  await captureScreen(app, 'flash-change-wifi');

  await connectBoard(app);
  await getHeading(app, 'This is another board').waitFor();
  await captureScreen(app, 'flash-different-board');
});

test('Wi-Fi change on an iPhone', async ({ app, account }) => {
  const { device } = await account.addBoard({ name: 'Greenhouse' });
  await removeUsbSupport(app);
  await app.goto(`/flash?deviceId=${device.id}&mode=wifi`);
  await getHeading(app, 'Continue on a computer').waitFor();
  await captureScreen(app, 'flash-change-wifi-hand-over');
});
