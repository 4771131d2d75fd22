import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const SHEET_BUTTONS = {
  name: 'Change name',
  language: 'Language',
  'sign-out': 'Sign out',
  'delete-account': 'Delete account',
};

test('settings and their sheets', async ({ app, account }) => {
  await app.goto('/settings');
  await app.getByText(account.email).waitFor();
  await captureScreen(app, 'settings-default');

  for (const [state, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await app.getByRole('button', { name: buttonName }).click();
    await captureScreen(app, `settings-${state}`);
    await app.getByRole('button', { name: 'Close' }).click();
  }
});

test('time zone', async ({ app }) => {
  await app.goto('/settings/time-zone');
  await app.getByRole('radio', { name: 'Berlin' }).waitFor();
  await captureScreen(app, 'settings-time-zone');

  await app.getByRole('searchbox').fill('Atlantis');
  await captureScreen(app, 'settings-time-zone-no-results');
});

test('a server without push credentials', async ({ app, server }) => {
  await app.route(`${server.url}/push-status`, (route) =>
    route.fulfill({ json: { platforms: [] } }),
  );
  await app.goto('/settings');
  await app.getByText('This server sends no push').waitFor();
  await captureScreen(app, 'settings-push-unavailable');
});

test.describe('on a phone that denies notifications', () => {
  test.use({ pushPermission: 'denied' });

  test('permission status', async ({ app }) => {
    await app.goto('/settings');
    await app.getByRole('button', { name: 'Allow notifications' }).click();
    await app.getByText('Denied').waitFor();
    await captureScreen(app, 'settings-push-denied');
  });
});
