import { readFileSync } from 'node:fs';
import { getButton, pressButton } from '../pages/common';
import {
  chooseMenuItem,
  DUPLICATE_PIN_SCRIPT,
  FAILING_STATEMENTS,
  getCode,
  getStatus,
  replaceCode,
  runCode,
  saveElsewhere,
  sendCode,
} from '../pages/editor';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const SCRIPT = readFileSync('examples/greenhouse.tin', 'utf8');
const EDITED_SCRIPT = SCRIPT.replace('every 5s', 'every 2s').replace('temp > 28', 'temp > 26');

async function openEditor(app, account) {
  const { device } = await account.addBoard({ name: 'Greenhouse', script: SCRIPT });
  await app.goto(`${device.path}/editor`);
  await getStatus(app, 'Running on the board').waitFor();
  return device;
}

test('typing', async ({ app, account }) => {
  await openEditor(app, account);
  await captureScreen(app, 'editor-running');

  await replaceCode(app, `${DUPLICATE_PIN_SCRIPT}\nevery 5s\n  let temp = air\nend`);
  await app.keyboard.press('ArrowUp');
  await app.keyboard.press('End');
  await app.keyboard.type('.read_');
  await app.getByRole('listbox').waitFor();
  await captureScreen(app, 'editor-autocomplete');

  await app.getByRole('option', { name: 'read_temperature' }).click();
  await app.keyboard.type('\npublish_value("temp", tmp, unit: ');
  await app.getByRole('note').waitFor();
  await captureScreen(app, 'editor-hint');

  await app.keyboard.type('"°C"');
  await pressButton(app, 'Check');
  await captureScreen(app, 'editor-problems');
});

test('deploy states', async ({ app, account }) => {
  const device = await openEditor(app, account);
  await sendCode(app, SCRIPT + FAILING_STATEMENTS);
  await getStatus(app, 'went back').waitFor();
  await captureScreen(app, 'editor-rolled-back');

  await sendCode(app, FAILING_STATEMENTS);
  await getStatus(app, 'safe state').waitFor();
  await captureScreen(app, 'editor-failed-stopped');

  await runCode(app, EDITED_SCRIPT);
  await account.takeOffline(device.id);
  await sendCode(app, EDITED_SCRIPT.replace('every 10s', 'every 30s'));
  await getStatus(app, 'when the board is back online').waitFor();
  await captureScreen(app, 'editor-board-offline');

  await chooseMenuItem(app, 'Sent versions');
  await app
    .getByRole('button', { name: /Started$/ })
    .last()
    .waitFor();
  await captureScreen(app, 'editor-versions');
  await app
    .getByRole('button', { name: /Started$/ })
    .last()
    .click();
  await captureScreen(app, 'editor-version-diff');
});

test('drafts', async ({ app, account }) => {
  const device = await openEditor(app, account);
  await app.context().setOffline(true);
  await sendCode(app, EDITED_SCRIPT);
  await getStatus(app, 'when you are back online').waitFor();
  await captureScreen(app, 'editor-offline');

  await saveElsewhere(account, device, SCRIPT.replace('temp > 30', 'temp > 32'));
  await app.context().setOffline(false);
  await getButton(app, 'Compare').waitFor();
  await captureScreen(app, 'editor-conflict');
  await pressButton(app, 'Compare');
  await captureScreen(app, 'editor-conflict-diff');

  await pressButton(app, 'Keep both');
  await pressButton(app, 'Scripts and versions');
  await captureScreen(app, 'editor-menu');
  await pressButton(app, 'New script');
  await captureScreen(app, 'editor-templates');
  await app.getByRole('button', { name: /^Thermostat/ }).click();
  await captureScreen(app, 'editor-template-name');
});

test('without a script', async ({ app, account }) => {
  const device = await account.createDevice({ name: 'Workbench' });
  await app.route('**/scripts', () => {});
  await app.goto(`${device.path}/editor`);
  await app.getByRole('tab', { name: 'Editor' }).waitFor();
  await captureScreen(app, 'editor-loading');

  await app.route('**/scripts', (route) => route.abort());
  await app.reload();
  await getButton(app, 'Try again').waitFor();
  await captureScreen(app, 'editor-error');

  await app.unrouteAll();
  await pressButton(app, 'Try again');
  await getButton(app, 'New script').waitFor();
  await captureScreen(app, 'editor-empty');

  await pressButton(app, 'New script');
  await app.getByRole('button', { name: /^Empty script/ }).click();
  await pressButton(app, 'Create');
  await getCode(app).waitFor();
  await captureScreen(app, 'editor-blank');

  await app.route('**/send', () => {});
  await sendCode(app, SCRIPT);
  await captureScreen(app, 'editor-sending');
});
