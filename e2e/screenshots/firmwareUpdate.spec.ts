import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const REFUSAL = { code: 'firmware-signature-invalid', parameters: {} };

test('an update from its offer to its success', async ({ app, account }) => {
  const { device } = await account.addBoard({ firmwareVersion: '0.9.0' });
  await app.goto(device.path);
  await app.getByRole('button', { name: 'Update available' }).waitFor();
  await captureScreen(app, 'update-hint');
  await app.getByRole('button', { name: 'Update available' }).click();
  await app.getByRole('button', { name: 'Update now' }).waitFor();
  await captureScreen(app, 'update-available');
  await app.getByRole('button', { name: 'Update now' }).click();
  await app.getByText('Board updated').waitFor();
  await captureScreen(app, 'update-done');
});

// A simulated board passes through these too quickly, or needs a defective release for everyone.
for (const [name, title, fields] of [
  ['sending', 'Sending the update', { state: 'sending', progress: 42 }],
  ['restarting', 'Restarting the board', { state: 'restarting' }],
  ['failed', 'The update didn’t finish', { state: 'failed', error: REFUSAL }],
  ['rolled-back', 'The update was undone', { state: 'rolled_back' }],
]) {
  test(`an update that is ${name}`, async ({ app, account }) => {
    const { device } = await account.addBoard({ firmwareVersion: '0.9.0' });
    const json = { version: '1.0.0', progress: 100, error: null, ...fields };
    await app.route('**/devices/*/update', (route) => route.fulfill({ json }));
    await app.goto(`${device.path}/settings`);
    await app.getByText(title).waitFor();
    await captureScreen(app, `update-${name}`);
  });
}

test('an update for a board that is offline', async ({ app, account }) => {
  const { device } = await account.addBoard({ firmwareVersion: '0.9.0' });
  await account.takeOffline(device.id);
  await app.goto(`${device.path}/settings`);
  await app.getByText('The board must be online to update.').waitFor();
  await captureScreen(app, 'update-offline');
});
