import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('reference list', async ({ app }) => {
  await app.goto('/reference');
  await app.getByRole('heading', { name: 'Basics' }).waitFor();
  await captureScreen(app, 'reference-list');

  await app.getByRole('radio', { name: 'Sensors' }).click();
  await captureScreen(app, 'reference-topic');

  await app.getByRole('searchbox').fill('temperature');
  await app.getByRole('heading', { name: /results/ }).waitFor();
  await captureScreen(app, 'reference-search');

  await app.getByRole('searchbox').fill('bluetooth');
  await app.getByRole('heading', { name: 'No results' }).waitFor();
  await captureScreen(app, 'reference-no-results');
});

test('reference before sign-in', async ({ page }) => {
  await page.goto('/offline-reference');
  await page.getByRole('heading', { name: 'Basics' }).waitFor();
  await captureScreen(page, 'reference-signed-out');

  await page.getByRole('button', { name: 'Language of the Reference' }).click();
  await captureScreen(page, 'reference-language');
});

test('reference entries', async ({ app }) => {
  const entryIds = {
    unknown: 'teleport',
    keyword: 'alert',
    command: 'publish_value',
    part: 'hcsr04',
  };
  for (const [state, id] of Object.entries(entryIds)) {
    await app.goto(`/reference/${id}`);
    await app.getByRole('button', { name: 'Back', exact: true }).waitFor();
    await captureScreen(app, `reference-entry-${state}`);
  }

  await app.goto('/reference/motor');
  await app.getByRole('button', { name: /^\.set_speed/ }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'reference-entry-arguments');
});
