import { getDialogButton, pressButton } from './pages/common';
import { getCommandInput, getOutput, runCommand } from './pages/terminal';
import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';

async function openTerminal(app, account, script = 'let target = 2100\nprint("ready")') {
  const { device } = await account.addBoard({ script });
  await startConnected(app, `${device.path}/terminal`);
  return device;
}

test('a command is evaluated inside the running script', async ({ app, account }) => {
  await openTerminal(app, account);

  await runCommand(app, 'target * 2');

  await expect(getOutput(app)).toContainText('4200');
});

test('a suggested command runs with one tap', async ({ app, account }) => {
  await openTerminal(app, account);

  await pressButton(app, 'print("Hello")');

  await expect(getOutput(app).getByText('Hello', { exact: true })).toBeVisible();
});

test('an earlier command is recalled from the history', async ({ app, account }) => {
  await openTerminal(app, account);
  await runCommand(app, 'target = 22');

  await pressButton(app, 'Command history');
  await getDialogButton(app, 'target = 22').click();

  await expect(getCommandInput(app)).toHaveValue('target = 22');
});

test('a stopped script can be restarted', async ({ app, account }) => {
  await openTerminal(app, account);
  await pressButton(app, 'Stop script');
  await expect(getOutput(app)).toContainText('Script stopped');

  await pressButton(app, 'Restart script');

  await expect(getOutput(app).getByText('ready')).toHaveCount(2);
});

test('an offline board shows its last lines and takes no command', async ({ app, account }) => {
  const device = await openTerminal(app, account);
  await getOutput(app).getByText('ready').waitFor();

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

  await pressButton(app, 'Latest output');
  await expect(markerLine).toBeInViewport();
});
