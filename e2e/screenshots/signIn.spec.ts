import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('online and offline', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureScreen(page, 'sign-in-ready');

  await page.context().setOffline(true);
  await page.getByText('Connect to sign in').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('error', async ({ page, account, server }) => {
  await page.route(`${server.url}/oauth/token`, (route) => route.abort());
  await signIn(page, account);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');
});

test('expired session', async ({ app, account }) => {
  await account.request('DELETE', '/me');
  await app.goto('/devices');
  await app.getByText('Your session has ended').waitFor();
  await captureScreen(app, 'sign-in-expired');
});
