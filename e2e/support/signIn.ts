import type { Page } from '@playwright/test';

interface Credentials {
  email: string;
  password: string;
}

export async function submitSignInForm(hostedPage: Page, credentials: Credentials): Promise<void> {
  await hostedPage.getByLabel('Email').fill(credentials.email);
  await hostedPage.getByLabel('Password', { exact: true }).fill(credentials.password);
  await hostedPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

/** Presses a button of the app, and returns the hosted page that opens. */
export async function openHostedPage(page: Page, buttonName: string): Promise<Page> {
  const popup = page.context().waitForEvent('page');
  await page.getByRole('button', { name: buttonName }).click();
  return popup;
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/');
  await submitSignInForm(await openHostedPage(page, 'Sign in'), credentials);
}
