import { capturePage } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openHostedPage, submitSignInForm } from '../support/signIn';

const mails = [];

test.use({ serverDependencies: { mailer: { sendMail: async (mail) => mails.push(mail) } } });

async function openAtPhoneSize(page, buttonName) {
  const hostedPage = await openHostedPage(page, buttonName);
  await hostedPage.getByRole('heading').waitFor();
  await hostedPage.setViewportSize(page.viewportSize());
  return hostedPage;
}

test('sign-in', async ({ page, account }) => {
  await page.goto('/');
  const hostedPage = await openAtPhoneSize(page, 'Sign in');
  await capturePage(hostedPage, 'hosted-sign-in');

  await submitSignInForm(hostedPage, { email: account.email, password: 'not the password' });
  await hostedPage.getByRole('alert').waitFor();
  await capturePage(hostedPage, 'hosted-sign-in-error');
});

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await capturePage(await openAtPhoneSize(page, 'Create account'), 'hosted-sign-up');
});

test('password reset', async ({ page, account }) => {
  await page.goto('/');
  const hostedPage = await openAtPhoneSize(page, 'Sign in');
  await hostedPage.getByRole('link', { name: 'Forgot your password?' }).click();
  await hostedPage.getByLabel('Email').fill(account.email);
  await capturePage(hostedPage, 'hosted-forgot-password');

  await hostedPage.getByRole('button', { name: 'Send link' }).click();
  await capturePage(hostedPage, 'hosted-reset-link-sent');

  await expect.poll(() => mails).toHaveLength(1);
  await hostedPage.goto(mails[0].text.match(/http\S+/)[0]);
  await capturePage(hostedPage, 'hosted-reset-password');
});

test('password change', async ({ app }) => {
  await app.goto('/settings');
  await capturePage(await openAtPhoneSize(app, 'Change password'), 'hosted-change-password');
});
