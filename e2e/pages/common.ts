import { expect, type Page } from '@playwright/test';

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).click();
}

/** Asserts on all values of the page's storage, joined into one string. */
export function pollStorage(page: Page) {
  return expect.poll(() => page.evaluate(() => Object.values(localStorage).join()));
}
