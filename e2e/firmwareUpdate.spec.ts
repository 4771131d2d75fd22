import { expect, test } from './support/fixtures';
import { startConnected } from './support/network';

test('a board is updated over the air from the hint on its dashboard', async ({ app, account }) => {
  const { device } = await account.addBoard({ firmwareVersion: '0.9.0' });
  await startConnected(app, device.path);
  await app.getByRole('button', { name: 'Update available' }).click();

  await app.getByRole('button', { name: 'Update now' }).click();

  await expect(app.getByText('It now runs firmware 1.0.0.')).toBeVisible();
  await expect(app.getByText('1.0.0', { exact: true })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('button', { name: 'Board settings', exact: true })).toBeVisible();
});
