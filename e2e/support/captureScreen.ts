import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
/** Longer than every transition of the app. */
const SETTLE_DURATION_MS = 450;

async function saveScreenshot(page: Page, relativePath: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${relativePath}.png` });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Saves `<name>-dark.png` and `<name>-light.png`, and runs axe-core on both. */
export async function capturePage(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
}

/** Like `capturePage`, and also saves the app's screen in German on a small phone. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await capturePage(page, name);

  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.evaluate("setPreviewLanguage('de')");
  await saveScreenshot(page, `de-320/${name}`);
  await page.evaluate("setPreviewLanguage('en')");
  if (viewport) await page.setViewportSize(viewport);
}
