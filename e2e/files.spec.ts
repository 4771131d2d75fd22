import { getDialogButton, pressButton } from './pages/common';
import { DUPLICATE_PIN_SCRIPT, expectCode } from './pages/editor';
import { chooseFileAction, getFile, storeFiles, uploadFile } from './pages/files';
import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';
import { expectToast } from './support/toasts';

async function openFiles(app, account, files = {}, boardOptions = {}) {
  const { device, board } = await account.addBoard({ script: 'print("main")', ...boardOptions });
  await storeFiles(account, device, files);
  await startConnected(app, `${device.path}/files`);
  return board;
}

test('an uploaded file is listed with its size and time', async ({ app, account }) => {
  await openFiles(app, account);

  await uploadFile(app, 'chime.wav', Buffer.alloc(10_240));

  await expect(app.getByRole('button', { name: /^chime\.wav 10 KB · \w+ \d+:\d+/ })).toBeVisible();
});

test('an upload replaces a file only when the user says so', async ({ app, account }) => {
  await openFiles(app, account, { 'notes.txt': 'old text' });
  await uploadFile(app, 'notes.txt', 'new text');
  await expect(app.getByRole('alert')).toContainText('already exists');

  await pressButton(app, 'Replace');

  await expectToast(app, 'notes.txt is on the board');
  await getFile(app, 'notes.txt').click();
  await expect(app.getByText('new text')).toBeVisible();
});

test('an upload to a full disk is explained', async ({ app, account }) => {
  await openFiles(app, account, {}, { diskCapacityBytes: 64 * 1024 });

  await uploadFile(app, 'chime.wav', Buffer.alloc(100 * 1024));

  await expect(app.getByRole('alert')).toContainText('storage is full');
});

test('an upload shows its progress until the board loses power', async ({ app, account }) => {
  const board = await openFiles(app, account);
  let writeCount = 0;
  board.onFlashWrite = () => {
    if (++writeCount === 20) board.powerOff();
  };

  await uploadFile(app, 'chime.wav', Buffer.alloc(120 * 1024));
  await expect(app.getByText(/^[1-9]\d%$/)).toBeVisible();

  board.powerOn();
  await expect(app.getByRole('alert')).toContainText('The connection was lost');
});

test('an interrupted upload can be tried again', async ({ app, account }) => {
  await openFiles(app, account);
  await app.route('**/files/content?*', (route) => route.abort(), { times: 1 });
  await uploadFile(app, 'notes.txt', 'text');
  await expect(app.getByRole('alert')).toContainText('The connection was lost');

  await pressButton(app, 'Try again');

  await expect(getFile(app, 'notes.txt')).toBeVisible();
});

test('a file can be renamed', async ({ app, account }) => {
  await openFiles(app, account, { 'notes.txt': 'text' });
  await chooseFileAction(app, 'notes.txt', 'Rename');

  await app.getByRole('textbox', { name: 'Name' }).fill('ideas.txt');
  await getDialogButton(app, 'Rename').click();

  await expect(getFile(app, 'ideas.txt')).toBeVisible();
  await expect(getFile(app, 'notes.txt')).toBeHidden();
});

test('a file is deleted after a confirmation', async ({ app, account }) => {
  await openFiles(app, account, { 'notes.txt': 'text' });
  await chooseFileAction(app, 'notes.txt', 'Delete');

  await getDialogButton(app, 'Delete').click();

  await expect(getFile(app, 'notes.txt')).toBeHidden();
});

test('the active script cannot be deleted', async ({ app, account }) => {
  await openFiles(app, account);

  await pressButton(app, 'Actions for main.tin');

  await expect(
    app.getByRole('button', { name: /Delete The board uses this script/ }),
  ).toBeDisabled();
});

test('a script can be set as the active one', async ({ app, account }) => {
  await openFiles(app, account, { 'night.tin': 'print("night")' });
  await chooseFileAction(app, 'night.tin', 'Set as active script');

  await getDialogButton(app, 'Set as active script').click();

  await expect(app.getByRole('button', { name: /^night\.tin Active/ })).toBeVisible();
});

test('a script with errors cannot be set as the active one', async ({ app, account }) => {
  await openFiles(app, account, { 'broken.tin': DUPLICATE_PIN_SCRIPT });
  await chooseFileAction(app, 'broken.tin', 'Set as active script');

  await getDialogButton(app, 'Set as active script').click();

  await expect(app.getByRole('alert')).toContainText('broken.tin has errors');
});

test('a script opens in the editor', async ({ app, account }) => {
  await openFiles(app, account, { 'night.tin': 'print("good")\r\nprint("night")' });

  await getFile(app, 'night.tin').click();

  await expectCode(app, 'print("good")\nprint("night")');
});

test('a JPEG opens as a picture', async ({ app, account }) => {
  const photo = await app.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 64, height: 48 } });
  await openFiles(app, account, { 'door.jpg': photo });

  await getFile(app, 'door.jpg').click();

  await expect(app.getByAltText('door.jpg')).toHaveJSProperty('naturalWidth', 64);
});
