import { expect, type Page } from '@playwright/test';

/** A toast lasts a few seconds, which a busy machine can miss. So the page records each status. */
export async function recordToasts(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const statusTexts = new Set<string>();
    Object.assign(globalThis, { statusTexts });
    new MutationObserver(() => {
      for (const status of document.querySelectorAll('[role=status]')) {
        statusTexts.add(status.textContent);
      }
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
}

/** Also passes if the toast has gone again. */
export async function expectToast(page: Page, expectedText: string): Promise<void> {
  await expect
    .poll(() => page.evaluate('[...statusTexts]'))
    .toContainEqual(expect.stringContaining(expectedText));
}
