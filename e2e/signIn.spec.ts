import { expect, test } from './support/fixtures';
import { openHostedPage, signIn, submitSignInForm } from './support/signIn';

test('signing in leads to the boards of the account', async ({ page, account }) => {
  await account.addBoard();

  await signIn(page, account);

  await expect(page).toHaveURL('/devices');
});

test('a wrong password is explained on the hosted page', async ({ page, account }) => {
  await page.goto('/');
  const hostedPage = await openHostedPage(page, 'Sign in');

  await submitSignInForm(hostedPage, { email: account.email, password: 'not the password' });

  await expect(hostedPage.getByRole('alert')).toContainText('password');
});

test('the session outlasts a restart of the app', async ({ page, account }) => {
  await account.addBoard();
  await signIn(page, account);
  await page.waitForURL('/devices');

  await page.goto('/');

  await expect(page).toHaveURL('/devices');
});

test('a phone without a connection is told to connect', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await page.context().setOffline(true);

  await expect(page.getByText('Connect to sign in')).toBeVisible();
});
