import { pressButton } from './pages/common';
import {
  chooseMenuItem,
  expectCode,
  FAILING_STATEMENTS,
  fetchScripts,
  getCode,
  getStatus,
  replaceCode,
  runCode,
  sendCode,
} from './pages/editor';
import { expect, test } from './support/fixtures';

const FIRST_SCRIPT = 'print("first")';
const SECOND_SCRIPT = 'print("second")';

let device, board;

async function openFirstVersion(app) {
  await chooseMenuItem(app, 'Sent versions');
  await app.getByRole('button', { name: /Started$/ }).click();
}

test.beforeEach(async ({ app, account }) => {
  ({ device, board } = await account.addBoard({ script: FIRST_SCRIPT }));
  await app.goto(`${device.path}/editor`);
  await getCode(app).waitFor();
});

test('a script that fails at start shows its line and the rollback', async ({ app }) => {
  await sendCode(app, FAILING_STATEMENTS);

  await expect(getStatus(app, 'Failed on line 2')).toContainText('went back to the last script');
});

test('a send waits for an offline board', async ({ app, account }) => {
  await account.takeOffline(device.id);
  await sendCode(app, SECOND_SCRIPT);
  await getStatus(app, 'Sending when the board is back online').waitFor();

  board.powerOn();

  await expect(getStatus(app, 'Running on the board')).toBeVisible();
});

test('a waiting send can be cancelled', async ({ app, account }) => {
  await account.takeOffline(device.id);
  await sendCode(app, SECOND_SCRIPT);
  await getStatus(app, 'Sending when the board is back online').waitFor();

  await pressButton(app, 'Cancel');

  await expect(getStatus(app, 'Changes not sent')).toBeVisible();
  await expect.poll(() => fetchScripts(account, device)).toMatchObject([{ deployState: 'draft' }]);
});

test('a send made offline is delivered after a restart of the app', async ({ app, account }) => {
  await app.context().setOffline(true);
  await sendCode(app, SECOND_SCRIPT);
  await getStatus(app, 'Sending when you are back online').waitFor();
  await app.close();

  await app.context().setOffline(false);
  await (await app.context().newPage()).goto('/devices');

  await expect
    .poll(() => fetchScripts(account, device))
    .toMatchObject([{ content: SECOND_SCRIPT, deployState: 'running' }]);
});

test('a sent version shows its changes before it is restored', async ({ app }) => {
  await runCode(app, SECOND_SCRIPT);

  await openFirstVersion(app);
  await expect(app.getByText(`+${FIRST_SCRIPT}`)).toBeVisible();

  await pressButton(app, 'Restore this version');
  await expectCode(app, FIRST_SCRIPT);
});

test('Undo brings back the text that a restored version replaced', async ({ app }) => {
  await replaceCode(app, SECOND_SCRIPT);
  await openFirstVersion(app);
  await pressButton(app, 'Restore this version');
  await expectCode(app, FIRST_SCRIPT);

  await pressButton(app, 'Undo');

  await expectCode(app, SECOND_SCRIPT);
});
