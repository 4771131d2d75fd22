import { getButton, getDialogButton, pollStorage, pressButton } from './pages/common';
import {
  chooseMenuItem,
  DUPLICATE_PIN_SCRIPT,
  expectCode,
  fetchScripts,
  getCode,
  replaceCode,
  saveElsewhere,
} from './pages/editor';
import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';
import { expectToast } from './support/toasts';

const SCRIPT = 'print("saved")';
const SENSOR_CONFIG = 'config\n  bus = i2c(sda: 8, scl: 9)\n  air = bme280(bus: bus)\nend\n';

async function openEditor(app, account, options = {}) {
  const { device } = await account.addBoard({ script: SCRIPT, ...options });
  await startConnected(app, `${device.path}/editor`);
  return device;
}

test('acceptance 7: a duplicate pin is listed with its line, and Send is disabled', async ({
  app,
  account,
}) => {
  await openEditor(app, account);

  await replaceCode(app, DUPLICATE_PIN_SCRIPT);

  await expect(app.getByRole('button', { name: /Line 4 Pin 9 is already used/ })).toBeVisible();
  await expect(getButton(app, 'Send to board')).toBeDisabled();
});

test('a quick fix corrects the script, which can then be sent', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, 'prnt("hi")');

  await pressButton(app, 'Use print');

  await expectCode(app, 'print("hi")');
  await expect(getButton(app, 'Send to board')).toBeEnabled();
});

test('a row of the error list moves the cursor to the error', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, 'print(1)\nrint(2)\nprint(3)');

  await app.getByRole('button', { name: /Line 2/ }).click();
  await app.keyboard.type('p');

  await expectCode(app, 'print(1)\nprint(2)\nprint(3)');
});

test('autocomplete offers the commands of a declared peripheral', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, `${SENSOR_CONFIG}let temp = air`);

  await pressButton(app, 'Insert .');
  await app.getByRole('option', { name: 'read_temperature' }).click();

  await expectCode(app, `${SENSOR_CONFIG}let temp = air.read_temperature()`);
});

test('the hint bar names the arguments of the call at the cursor', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, 'publish_value');

  await pressButton(app, 'Insert (');

  await expect(app.getByRole('note')).toContainText('publish_value(key, value, unit');
});

test('Undo and Redo step through the edits', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, 'print("edited")');

  await pressButton(app, 'Undo');
  await expectCode(app, SCRIPT);

  await pressButton(app, 'Redo');
  await expectCode(app, 'print("edited")');
});

test('a draft survives a restart of the app', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, 'print("draft")');

  await app.reload();

  await expectCode(app, 'print("draft")');
});

test('a board that is deleted elsewhere takes its draft along', async ({ app, account }) => {
  const device = await openEditor(app, account);
  await replaceCode(app, 'print("draft")');

  await account.request('DELETE', device.path);

  await pollStorage(app).not.toContain(device.id);
});

test('a save made offline reaches the server once the phone is online', async ({
  app,
  account,
}) => {
  const device = await openEditor(app, account);
  await replaceCode(app, 'print("offline")');
  await app.context().setOffline(true);
  await pressButton(app, 'Save');
  await app.getByText('Saved on this device').waitFor();

  await app.context().setOffline(false);

  await expect
    .poll(() => fetchScripts(account, device))
    .toMatchObject([{ content: 'print("offline")' }]);
});

test('a script that was also changed elsewhere shows both versions to choose from', async ({
  app,
  account,
}) => {
  const device = await openEditor(app, account);
  await replaceCode(app, 'print("phone")');
  await pressButton(app, 'Hide keyboard');
  await saveElsewhere(account, device, 'print("browser")');

  await pressButton(app, 'Compare');
  await expect(app.getByText('−print("browser")')).toBeVisible();
  await expect(app.getByText('+print("phone")')).toBeVisible();

  await pressButton(app, 'Keep the other version');
  await expectCode(app, 'print("browser")');
});

test('a template gets pins that suit the chip', async ({ app, account }) => {
  await openEditor(app, account, { chip: 'CLASSIC' });

  await chooseMenuItem(app, 'New script');
  await app.getByRole('button', { name: /^Greenhouse/ }).click();
  await getDialogButton(app, 'Create').click();

  await expect(getCode(app)).toContainText('bme280');
  await pressButton(app, 'Check');
  await expectToast(app, 'No problems found');
});

test('discarding a draft brings the saved text back', async ({ app, account }) => {
  await openEditor(app, account);
  await replaceCode(app, 'print("draft")');

  await chooseMenuItem(app, 'Discard draft');
  await getDialogButton(app, 'Discard draft').click();

  await expectCode(app, SCRIPT);
});

test('a deleted script gives way to the active one', async ({ app, account }) => {
  const device = await openEditor(app, account);
  await saveElsewhere(account, device, 'print("old")', 'old.tin');
  await chooseMenuItem(app, 'old.tin');

  await chooseMenuItem(app, 'Delete script');
  await getDialogButton(app, 'Delete script').click();

  await expectCode(app, SCRIPT);
  expect(await fetchScripts(account, device)).toMatchObject([{ filename: 'main.tin' }]);
});

test('Ask assistant opens the Assistant', async ({ app, account }) => {
  await openEditor(app, account);

  await pressButton(app, 'Ask assistant');

  await expect(app).toHaveURL('/assistant');
});
