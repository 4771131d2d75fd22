import { randomUUID } from 'node:crypto';
import {
  connectBoard,
  joinDefaultNetwork,
  plugBoard,
  removeUsbSupport,
  selectNetwork,
  submitPassword,
  unplugBoard,
} from './pages/boardSetup';
import { getHeading, pressButton } from './pages/common';
import { getTile } from './pages/dashboard';
import { attachSerialBoard } from './pages/webSerial';
import { expect, test } from './support/fixtures';
import { openHostedPage, submitSignInForm } from './support/signIn';

async function flashFirstBoard(app) {
  await app.goto('/onboarding');
  await connectBoard(app);
  await pressButton(app, 'Install Tinwire');
}

async function nameBoard(app, name) {
  await app.getByLabel('Board name').fill(name);
  await pressButton(app, 'Open dashboard');
}

test('acceptance 1: a new account with no devices opens the First Board Guide', async ({
  page,
}) => {
  await page.goto('/');
  const hostedPage = await openHostedPage(page, 'Create account');
  await hostedPage.getByLabel('Name').fill('Ada');
  await hostedPage.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await hostedPage.getByLabel('Password', { exact: true }).fill(randomUUID());

  await hostedPage.getByRole('button', { name: 'Create account' }).click({ noWaitAfter: true });

  await expect(getHeading(page, 'Your first board')).toBeVisible();
});

test('the guide leads from a blank board to a live dashboard', async ({ app }) => {
  await flashFirstBoard(app);
  await joinDefaultNetwork(app);

  await nameBoard(app, 'Balcony');

  await expect(getHeading(app, 'Balcony')).toBeVisible();
  await expect(app.getByText('Online', { exact: true })).toBeVisible();
  await expect(getTile(app, 'Wave')).toBeVisible();
});

test('a missing board gets advice on the cable, and a retry', async ({ app }) => {
  await app.goto('/onboarding');
  await unplugBoard(app);
  await pressButton(app, 'Connect board');
  await expect(app.getByText('Try another cable')).toBeVisible();

  await plugBoard(app);
  await pressButton(app, 'Try again');

  await expect(getHeading(app, 'Ready to install')).toBeVisible();
});

test('a wrong password stays in its field to be corrected', async ({ app }) => {
  await flashFirstBoard(app);
  await selectNetwork(app, 'Workshop');

  await submitPassword(app, 'Soldering iron');

  await expect(app.getByRole('alert')).toContainText('Wrong password');
  await expect(app.getByLabel('Wi-Fi password')).toHaveValue('Soldering iron');
});

test('a hidden network is joined by its typed name', async ({ app }) => {
  await flashFirstBoard(app);
  await selectNetwork(app, 'Hidden network');

  await app.getByLabel('Network name').fill('Attic');
  await submitPassword(app);

  await expect(getHeading(app, 'Your board is online')).toBeVisible();
});

test('a set-up that was left halfway resumes from its card', async ({ app }) => {
  await flashFirstBoard(app);
  await selectNetwork(app, 'Workshop');
  await pressButton(app, 'Close');
  await pressButton(app, 'Leave');

  await pressButton(app, 'Resume set-up');
  await pressButton(app, 'Connect board');
  await pressButton(app, 'Only set up Wi-Fi');
  await joinDefaultNetwork(app);

  await expect(app).toHaveURL('/devices');
  await expect(app.getByText('Online', { exact: true })).toBeVisible();
});

test('an iPhone continues by itself once a computer has set the board up', async ({
  app,
  account,
  browser,
}) => {
  await removeUsbSupport(app);
  await app.goto('/onboarding');
  const computer = await browser.newPage();
  await attachSerialBoard(computer);

  // The screen is hidden until it fades in, and a hidden element's innerText is empty.
  await computer.goto(await app.getByText('/flash').filter({ visible: true }).innerText());
  await pressButton(computer, 'Sign in');
  await submitSignInForm(computer, account);
  await pressButton(computer, 'Connect board');
  await pressButton(computer, 'Install Tinwire');
  await joinDefaultNetwork(computer);
  await nameBoard(app, 'Balcony');

  await expect(getTile(app, 'Wave')).toBeVisible();
  await computer.close();
});
