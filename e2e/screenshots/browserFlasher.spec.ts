import { selectNetwork, submitPassword } from '../pages/boardSetup';
import { pressButton } from '../pages/common';
import { attachSerialBoard, dismissPortChooser, removeWebSerial } from '../pages/webSerial';
import { capturePage } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

async function captureState(page, expectedText, state) {
  await page.getByText(expectedText).first().waitFor();
  await capturePage(page, `browser-flasher-${state}`);
}

test('steps', async ({ app, account, server }) => {
  const { device } = await account.addBoard({ name: 'Greenhouse' });
  await account.takeOffline(device.id);
  await attachSerialBoard(app, { mac: device.mac });
  await app.goto(`${server.url}/flash`);
  await captureState(app, 'Plug in your board', 'plug-in');

  await pressButton(app, 'Connect board');
  await captureState(app, 'Known board', 'known-board');

  const heldDownloads = [];
  await app.route('**/firmware/*', (route) => heldDownloads.push(route));
  await pressButton(app, 'Install Tinwire');
  await captureState(app, 'Installing Tinwire', 'flashing');
  await Promise.all(heldDownloads.map((route) => route.continue()));
  await captureState(app, 'Workshop', 'networks');

  await selectNetwork(app, 'Workshop');
  await submitPassword(app, 'Soldering iron');
  await captureState(app, 'Wrong password', 'wrong-password');

  await submitPassword(app);
  await captureState(app, 'Greenhouse is online', 'done');
});

test('no port chosen', async ({ app, server }) => {
  await app.goto(`${server.url}/flash`);
  await dismissPortChooser(app);
  await pressButton(app, 'Connect board');
  await captureState(app, 'No board found', 'no-board');
});

test('unsupported chip', async ({ app, server }) => {
  await attachSerialBoard(app, { model: 'h2' });
  await app.goto(`${server.url}/flash`);
  await pressButton(app, 'Connect board');
  await captureState(app, 'This chip is not supported', 'unsupported-chip');
});

test('unsupported browser', async ({ app, server }) => {
  await removeWebSerial(app);
  await app.goto(`${server.url}/flash`);
  await captureState(app, 'This browser cannot use USB', 'unsupported-browser');
});

test('signed out', async ({ page, server }) => {
  await page.goto(`${server.url}/flash`);
  await captureState(page, 'Create account', 'signed-out');
});

test('German in a narrow window', async ({ app, account, server }) => {
  await account.request('PATCH', '/me', { locale: 'de' });
  await attachSerialBoard(app);
  await app.setViewportSize({ width: 320, height: 1100 });
  await app.goto(`${server.url}/flash`);
  await app.locator('button[type=submit]').click();
  await app.getByRole('textbox').waitFor();
  await capturePage(app, 'browser-flasher-narrow');
});
