import { findUserByEmail } from '@tinwire/server';
import { getHeading, pollStorage } from './pages/common';
import { expect, test } from './support/fixtures';
import { openHostedPage } from './support/signIn';

test.describe('a language', () => {
  test.beforeEach(async ({ app }) => {
    await app.goto('/settings');
    await pollStorage(app).toContain('chosenLocale');
  });

  async function chooseGerman(app) {
    await app.getByRole('button', { name: 'Language' }).click();
    await app.getByRole('radio', { name: 'Deutsch' }).click();
  }

  test('chosen on this phone changes the app', async ({ app }) => {
    await chooseGerman(app);

    await expect(getHeading(app, 'Optionen')).toBeVisible();
  });

  test('chosen offline reaches the account later', async ({ app, account }) => {
    await app.context().setOffline(true);
    await chooseGerman(app);

    await app.context().setOffline(false);

    await expect.poll(() => account.fetchBody('/me')).toMatchObject({ locale: 'de' });
  });

  test('chosen on another phone changes the app', async ({ app, account }) => {
    await account.request('PATCH', '/me', { locale: 'de' });

    await app.reload();

    await expect(getHeading(app, 'Optionen')).toBeVisible();
  });
});

test('a time zone is found by its city', async ({ app, account }) => {
  await app.goto('/settings');
  await app.getByRole('button', { name: 'Time zone' }).click();

  await app.getByRole('searchbox').fill('são paulo');
  await app.getByRole('radio', { name: 'Sao Paulo' }).click();

  await expect
    .poll(() => account.fetchBody('/me'))
    .toMatchObject({ timeZone: 'America/Sao_Paulo' });
});

test('the password is changed on the hosted page', async ({ app, account }) => {
  await app.goto('/settings');
  const hostedPage = await openHostedPage(app, 'Change password');

  await hostedPage.getByLabel('Current password').fill(account.password);
  await hostedPage.getByLabel('New password').fill('a much better password');
  await hostedPage.getByRole('button', { name: 'Change password' }).click();

  await expect(hostedPage.getByRole('heading')).toHaveText('Password changed');
});

test('signing out ends the session on the server', async ({ app, account }) => {
  await app.goto('/settings');

  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('button', { name: 'Sign out of this phone' }).click();

  await expect(app).toHaveURL('/sign-in');
  await expect
    .poll(() => account.fetchBody('/me'))
    .toMatchObject({ error: { code: 'unauthorized' } });
});

test('the account is deleted after a confirmation', async ({ app, account, server }) => {
  await app.goto('/settings');

  await app.getByRole('button', { name: 'Delete account' }).click();
  await app.getByRole('button', { name: 'Delete everything' }).click();

  await expect(app).toHaveURL('/sign-in');
  expect(await findUserByEmail(server.context.database, account.email)).toBeUndefined();
});

test.describe('on a phone that denies notifications', () => {
  test.use({ pushPermission: 'denied' });

  test('Settings links to the system settings', async ({ app }) => {
    await app.goto('/settings');

    await app.getByRole('button', { name: 'Allow notifications' }).click();

    await expect(app.getByText('Denied')).toBeVisible();
    await expect(app.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  });
});
