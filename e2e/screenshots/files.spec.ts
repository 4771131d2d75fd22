import { readFileSync } from 'node:fs';
import { getButton, getDialogButton, pressButton } from '../pages/common';
import { DUPLICATE_PIN_SCRIPT } from '../pages/editor';
import { chooseFileAction, getFile, storeFiles, uploadFile } from '../pages/files';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LOG = ['time,temp,humidity', '07:00,18.2,71', '08:00,19.6,68', '09:00,21.4,64'].join('\n');
const PICTURE = `<svg width="384" height="288"><rect width="384" height="288" fill="#bfe0f5"/>
  <circle cx="290" cy="70" r="32" fill="#f7d774"/>
  <path d="M0 200Q110 120 220 190T384 170V288H0Z" fill="#5a9a5f"/></svg>`;

async function openFiles(app, account) {
  const script = readFileSync('examples/greenhouse.tin', 'utf8');
  const { device } = await account.addBoard({ name: 'Greenhouse', script });
  const canvasPage = await app.context().newPage();
  await canvasPage.setContent(PICTURE);
  await storeFiles(account, device, {
    'chime.wav': Buffer.alloc(88_000),
    'garden.jpg': await canvasPage.locator('svg').screenshot({ type: 'jpeg' }),
    'log.csv': LOG,
    'winter.tin': DUPLICATE_PIN_SCRIPT,
  });
  await canvasPage.close();
  await app.goto(`${device.path}/files`);
  await getFile(app, 'log.csv').waitFor();
  return device;
}

test('actions', async ({ app, account }) => {
  await openFiles(app, account);
  await captureScreen(app, 'files-list');

  await pressButton(app, 'Actions for winter.tin');
  await captureScreen(app, 'files-menu');
  await getDialogButton(app, 'Rename').click();
  await app.getByRole('textbox').fill('log.csv');
  await app.keyboard.press('Enter');
  await captureScreen(app, 'files-rename-exists');
  await pressButton(app, 'Close');

  await chooseFileAction(app, 'winter.tin', 'Set as active script');
  await getDialogButton(app, 'Set as active script').click();
  await app.getByRole('alert').waitFor();
  await captureScreen(app, 'files-activate-errors');
  await pressButton(app, 'Close');

  await chooseFileAction(app, 'log.csv', 'Delete');
  await captureScreen(app, 'files-delete');
});

test('viewer', async ({ app, account }) => {
  await openFiles(app, account);
  const pathsByState = { picture: 'garden.jpg', text: 'log.csv', binary: 'chime.wav' };
  for (const [state, path] of Object.entries(pathsByState)) {
    await getFile(app, path).click();
    await getButton(app, 'Share').waitFor();
    await captureScreen(app, `files-viewer-${state}`);
    await pressButton(app, 'Back');
  }
});

test('uploads', async ({ app, account, server }) => {
  const device = await openFiles(app, account);
  await uploadFile(app, 'log.csv', LOG);
  await app.getByRole('alert').waitFor();
  await captureScreen(app, 'files-upload-exists');

  await app.route('**/files/content?*', () => {});
  await pressButton(app, 'Replace');
  const progress = { deviceId: device.id, path: 'log.csv', sentBytes: 39, sizeBytes: LOG.length };
  server.context.appSockets.publishEvents(account.id, { type: 'upload', ...progress });
  await captureScreen(app, 'files-uploading');
  await pressButton(app, 'Cancel');

  await account.takeOffline(device.id);
  await app.getByText('The board is offline').waitFor();
  await captureScreen(app, 'files-board-offline');
});

test('without files', async ({ app, account, server }) => {
  const { device } = await account.addBoard({ script: 'let target = 26' });
  const listingUrl = `${server.url}${device.path}/files`;
  await app.route(listingUrl, () => {});
  await app.goto(`${device.path}/files`);
  await app.getByRole('tab', { name: 'Files' }).waitFor();
  await captureScreen(app, 'files-loading');

  await app.route(listingUrl, (route) => route.abort());
  await app.reload();
  await getButton(app, 'Try again').waitFor();
  await captureScreen(app, 'files-error');

  const emptyListing = { files: [], usedBytes: 0, totalBytes: 1024 * 1024 };
  await app.route(listingUrl, (route) => route.fulfill({ json: emptyListing }));
  await app.reload();
  await app.getByText('No files yet').waitFor();
  await captureScreen(app, 'files-empty');

  const unconnectedDevice = await account.createDevice({ name: 'Shop sign' });
  await app.goto(`${unconnectedDevice.path}/files`);
  await app.getByText('The board is offline').waitFor();
  await captureScreen(app, 'files-unavailable');
});
