import { getButton, getDialogButton } from './pages/editor';
import { getCommandInput, getOutput, runCommand } from './pages/terminal';
import { expect, test } from './support/fixtures';

async function openTerminal(app, account, script = 'let target = 2100\nprint("ready")') {
  const { device } = await account.addBoard({ script });
  await app.goto(`${device.path}/terminal`);
  return device;
}

test('a command is evaluated inside the running script', async ({ app, account }) => {
  await openTerminal(app, account);

  await runCommand(app, 'target * 2');

  await expect(getOutput(app)).toContainText('4200');
});

test('a suggested command runs with one tap', async ({ app, account }) => {
  await openTerminal(app, account);

  await getButton(app, 'print("Hello")').click();

  await expect(getOutput(app).getByText('Hello', { exact: true })).toBeVisible();
});

test('an earlier command is recalled from the history', async ({ app, account }) => {
  await openTerminal(app, account);
  await runCommand(app, 'target = 22');

  await getButton(app, 'Command history').click();
  await getDialogButton(app, 'target = 22').click();

  await expect(getCommandInput(app)).toHaveValue('target = 22');
});

test('a stopped script can be restarted', async ({ app, account }) => {
  await openTerminal(app, account);
  await getButton(app, 'Stop script').click();
  await expect(getOutput(app)).toContainText('Script stopped');

  await getButton(app, 'Restart script').click();

  await expect(getOutput(app).getByText('ready')).toHaveCount(2);
});

test('an offline board shows its last lines and takes no command', async ({ app, account }) => {
  const device = await openTerminal(app, account);

  await account.takeOffline(device.id);

  await expect(getCommandInput(app)).toBeDisabled();
  await expect(getOutput(app)).toContainText('ready');
});

test('the output is followed unless it is scrolled up', async ({ app, account }) => {
  await openTerminal(
    app,
    account,
    `for i in 1 to 10\n  print("${'wrapped text '.repeat(16)}")\nend`,
  );
  const markerLine = getOutput(app).getByText('marker', { exact: true });
  await runCommand(app, 'print("marker")');
  await expect(markerLine).toBeInViewport();

  await getOutput(app).hover();
  await app.mouse.wheel(0, -400);
  await expect(markerLine).not.toBeInViewport();

  await getButton(app, 'Latest output').click();
  await expect(markerLine).toBeInViewport();
});
