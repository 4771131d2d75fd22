import { getButton, getDialogButton, pressButton } from './pages/common';
import {
  DUPLICATE_PIN_SCRIPT,
  expectCode,
  fetchScripts,
  getCode,
  getStatus,
  replaceCode,
  runCode,
  saveElsewhere,
} from './pages/editor';
import { getCommandInput, getOutput, runCommand } from './pages/terminal';
import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';
import { submitSignInForm } from './support/signIn';

const SCRIPT = 'let target = 2100';

test.use({ viewport: { width: 1440, height: 900 } });

let device, editorUrl;

test.beforeEach(async ({ account, server }) => {
  ({ device } = await account.addBoard({ script: SCRIPT }));
  editorUrl = `${server.url}/editor?device=${device.id}`;
});

test('a user signs in, sends a script and sees its output', async ({ page, account }) => {
  await page.goto(editorUrl);
  await pressButton(page, 'Sign in');
  await submitSignInForm(page, account);

  await runCode(page, 'print("from the browser")');

  await expect(getOutput(page)).toContainText('from the browser');
});

test('the page loads nothing from another host', async ({ app, server }) => {
  const origins = new Set();
  app.on('request', (request) => origins.add(new URL(request.url()).origin));

  await app.goto(editorUrl);
  await expectCode(app, SCRIPT);

  expect([...origins]).toEqual([server.url]);
});

test('a board and a script are picked from the sidebar', async ({ app, account }) => {
  const freezer = await account.addBoard({ name: 'Freezer', script: 'print("cold")' });
  await saveElsewhere(account, freezer.device, 'print("defrost")', 'defrost.tin');
  await app.goto(editorUrl);

  await app.getByRole('button', { name: /^Freezer/ }).click();
  await pressButton(app, 'defrost.tin');

  await expectCode(app, 'print("defrost")');
});

test('an error blocks Send until its quick fix is applied', async ({ app }) => {
  await app.goto(editorUrl);
  await replaceCode(app, DUPLICATE_PIN_SCRIPT);
  await expect(app.getByRole('list', { name: 'Problems' })).toContainText('Line 4');
  await expect(getButton(app, 'Send to board')).toBeDisabled();

  await app.getByRole('button', { name: /^Use pin/ }).click();

  await expect(getButton(app, 'Send to board')).toBeEnabled();
});

test('a typed block is indented', async ({ app }) => {
  await app.goto(editorUrl);
  await getCode(app).press('ControlOrMeta+a');

  await app.keyboard.type('every 5s\nprint("tick")\nend');

  await expectCode(app, 'every 5s\n  print("tick")\nend');
});

test('Ctrl+Enter sends the script', async ({ app, account }) => {
  await app.goto(editorUrl);
  await replaceCode(app, 'print("shortcut")');

  await app.keyboard.press('Control+Enter');

  await expect(getStatus(app, 'Running on the board')).toBeVisible();
  expect(await fetchScripts(account, device)).toMatchObject([{ content: 'print("shortcut")' }]);
});

test('a draft survives the end of the session', async ({ app, account }) => {
  await app.goto(editorUrl);
  await replaceCode(app, 'print("draft")');

  await pressButton(app, 'Sign out');
  await pressButton(app, 'Sign in');
  await submitSignInForm(app, account);

  await expectCode(app, 'print("draft")');
});

test('two tabs show the same draft', async ({ app }) => {
  await app.goto(editorUrl);
  await expectCode(app, SCRIPT);
  const otherTab = await app.context().newPage();
  await otherTab.goto(editorUrl);

  await replaceCode(otherTab, 'print("other tab")');

  await expectCode(app, 'print("other tab")');
});

test('both sides of a conflict can be kept', async ({ app, account }) => {
  await startConnected(app, editorUrl);
  await replaceCode(app, 'print("browser")');
  await saveElsewhere(account, device, 'print("phone")');

  await pressButton(app, 'Compare');
  await getDialogButton(app, 'Keep both').click();

  await expect(app.getByRole('heading', { name: 'main-2.tin' })).toBeVisible();
  await expectCode(app, 'print("browser")');
  await app.getByRole('button', { name: /^main\.tin/ }).click();
  await expectCode(app, 'print("phone")');
});

test('a script starts from a template', async ({ app }) => {
  await app.goto(editorUrl);

  await pressButton(app, 'New script');
  await app.getByRole('radio', { name: /^Greenhouse/ }).check();
  await getDialogButton(app, 'Create').click();

  await expect(app.getByRole('heading', { name: 'greenhouse.tin' })).toBeVisible();
  await expect(getCode(app)).toContainText('bme280');
});

test('a sent version can be restored', async ({ app }) => {
  await app.goto(editorUrl);
  await runCode(app, 'print("second")');

  await pressButton(app, 'Sent versions');
  await app.getByRole('radio').nth(1).check();
  await getDialogButton(app, 'Restore this version').click();

  await expectCode(app, SCRIPT);
});

test('the up arrow recalls a terminal command', async ({ app }) => {
  await app.goto(editorUrl);
  await runCommand(app, 'target * 2');
  await expect(getOutput(app)).toContainText('4200');

  await getCommandInput(app).press('ArrowUp');

  await expect(getCommandInput(app)).toHaveValue('target * 2');
});

test('the reference is searched beside the script', async ({ app }) => {
  await app.goto(editorUrl);
  const reference = app.getByRole('region', { name: 'Reference' });

  await reference.getByRole('searchbox').fill('relay');
  await reference.getByRole('button', { name: /^relay / }).click();

  await expect(reference.getByRole('article')).toContainText('max_on_duration');
});
