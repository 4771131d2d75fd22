import { pollStorage } from './pages/common';
import { expect, test } from './support/fixtures';
import { expectToast } from './support/toasts';

async function chooseLanguage(page, language) {
  await page.getByRole('button', { name: 'Language of the Reference' }).click();
  await page.getByRole('radio', { name: language }).click();
}

test('acceptance 8: in airplane mode, a search gives results in the chosen language', async ({
  app,
}) => {
  await app.goto('/settings');
  await app.getByRole('heading', { name: 'Settings' }).waitFor();
  await app.context().setOffline(true);

  await app.getByRole('tab', { name: 'Reference' }).click();
  await chooseLanguage(app, 'Deutsch');
  await app.getByRole('searchbox').fill('publish_value');

  await expect(app.getByRole('heading', { name: '1 Treffer' })).toBeVisible();
  await app.getByRole('button', { name: 'publish_value Zeigt einen Wert im Dashboard' }).click();
  await expect(app.getByText('Der Name der Kachel')).toBeVisible();
});

test('the Reference opens before sign-in and without a connection', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: /reference/i }).click();
  await page.getByRole('radio', { name: 'Sensors' }).click();
  await page.getByRole('button', { name: /^bme280/ }).click();

  await expect(
    page.getByRole('img', { name: 'GPIO 8 on the board to SDA on the part' }),
  ).toBeVisible();
});

test('a related command opens, and Back returns', async ({ app }) => {
  await app.goto('/reference/sleep');

  await app.getByRole('button', { name: /^get_uptime/ }).click();
  await expect(app.getByRole('heading', { name: 'get_uptime' })).toBeVisible();
  await app.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(app.getByRole('heading', { name: 'sleep' })).toBeVisible();
});

test('Copy puts the example on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/offline-reference/round');

  await page.getByRole('button', { name: 'Copy' }).click();

  await expectToast(page, 'Copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    'print(round(21.56))\nprint(round(21.56, decimals: 1))',
  );
});

test('a search without results leads back to the topics', async ({ page }) => {
  await page.goto('/offline-reference');

  await page.getByRole('searchbox').fill('bluetooth');
  await page.getByRole('button', { name: 'Browse all topics' }).click();

  await expect(page.getByRole('heading', { name: 'Basics' })).toBeVisible();
});

test('the chosen language applies only to the Reference', async ({ app }) => {
  await app.goto('/reference');

  await chooseLanguage(app, 'Español');

  await app.getByText('Crea una variable', { exact: true }).waitFor();
  await expect(app.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('the chosen language outlasts a restart', async ({ app }) => {
  await app.goto('/reference');
  await chooseLanguage(app, 'Español');
  await pollStorage(app).toContain('"es"');

  await app.reload();

  await expect(app.getByText('Crea una variable', { exact: true })).toBeVisible();
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-CA' });

  test('the Reference starts in French', async ({ page }) => {
    await page.goto('/offline-reference');

    await expect(page.getByText('Crée une variable', { exact: true })).toBeVisible();
  });
});
