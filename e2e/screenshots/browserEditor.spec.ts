import { readFileSync } from 'node:fs';
import { getButton, pressButton } from '../pages/common';
import {
  DUPLICATE_PIN_SCRIPT,
  FAILING_STATEMENTS,
  getStatus,
  replaceCode,
  runCode,
  saveElsewhere,
  sendCode,
} from '../pages/editor';
import { runCommand } from '../pages/terminal';
import { capturePage } from '../support/captureScreen';
import { test } from '../support/fixtures';

const SCRIPT = readFileSync('examples/greenhouse.tin', 'utf8');

test.use({ viewport: { width: 1440, height: 900 } });

async function openEditor(app, account, server) {
  const { device } = await account.addBoard({ name: 'Greenhouse', script: SCRIPT });
  await account.addBoard({ name: 'Garage freezer', chip: 'C3' });
  await saveElsewhere(account, device, 'print("winter")', 'winter.tin');
  await app.goto(`${server.url}/editor?device=${device.id}`);
  await getStatus(app, 'Running on the board').waitFor();
  return device;
}

test('editing', async ({ app, account, server }) => {
  await openEditor(app, account, server);
  await runCommand(app, 'air.read_humidity()');
  await capturePage(app, 'browser-editor-running');

  await app.getByRole('searchbox').fill('bme280');
  await app.getByRole('button', { name: /^bme280 / }).click();
  await replaceCode(app, `${DUPLICATE_PIN_SCRIPT}\nlet temp = air`);
  await app.keyboard.type('.read_');
  await app.getByRole('listbox').waitFor();
  await capturePage(app, 'browser-editor-problems');

  await pressButton(app, 'New script');
  await app.getByRole('radio', { name: /^Thermostat/ }).check();
  await capturePage(app, 'browser-editor-templates');
});

test('deploys', async ({ app, account, server }) => {
  const device = await openEditor(app, account, server);
  await sendCode(app, SCRIPT + FAILING_STATEMENTS);
  await app.getByRole('alert').waitFor();
  await capturePage(app, 'browser-editor-rolled-back');

  await runCode(app, SCRIPT.replace('every 5s', 'every 2s').replace('temp > 28', 'temp > 26'));
  await pressButton(app, 'Sent versions');
  await app.getByRole('radio').nth(2).check();
  await capturePage(app, 'browser-editor-versions');

  await pressButton(app, 'Restore this version');
  await saveElsewhere(account, device, SCRIPT.replace('temp > 30', 'temp > 32'));
  await pressButton(app, 'Compare');
  await capturePage(app, 'browser-editor-conflict');
});

test('German in a narrow window, with the board offline', async ({ app, account, server }) => {
  const device = await openEditor(app, account, server);
  await account.takeOffline(device.id);
  await account.request('PATCH', '/me', { locale: 'de' });
  await app.setViewportSize({ width: 1100, height: 720 });
  await app.reload();
  await app.getByRole('log').waitFor();
  await capturePage(app, 'browser-editor-german-offline');
});

test('without a board', async ({ app, server }) => {
  await app.goto(`${server.url}/editor`);
  await app.getByText('No boards yet').waitFor();
  await capturePage(app, 'browser-editor-empty');

  await pressButton(app, 'Sign out');
  await getButton(app, 'Sign in').waitFor();
  await capturePage(app, 'browser-editor-signed-out');
});

test('a list that cannot load', async ({ app, account, server }) => {
  await openEditor(app, account, server);
  await app.context().setOffline(true);
  await pressButton(app, 'Sent versions');
  await app.getByRole('dialog').getByText('The server cannot be reached').waitFor();
  await capturePage(app, 'browser-editor-versions-offline');
});

test('a render error', async ({ app, account, server }) => {
  await openEditor(app, account, server);
  // The dialog's render calls this constructor.
  await app.evaluate('delete Intl.DateTimeFormat');
  await pressButton(app, 'Sent versions');
  await app.getByText('Something went wrong').waitFor();
  await capturePage(app, 'browser-editor-render-error');
});

test('an insecure address', async ({ page, server }) => {
  await page.addInitScript("Object.defineProperty(window, 'isSecureContext', { value: false })");
  await page.goto(`${server.url}/editor`);
  await page.getByText('This address is not secure').waitFor();
  await capturePage(page, 'browser-editor-insecure-address');
});
