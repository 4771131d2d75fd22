import {
  connectBoard,
  joinDefaultNetwork,
  removeUsbSupport,
  selectNetwork,
} from './pages/boardSetup';
import { getHeading, pressButton } from './pages/common';
import { expect, test } from './support/fixtures';
import { expectToast } from './support/toasts';

async function installAndJoin(app) {
  await pressButton(app, 'Install Tinwire');
  await joinDefaultNetwork(app);
  await app.waitForURL('/devices');
}

test('acceptance 2: a known board keeps its name and stays one device', async ({
  app,
  account,
}) => {
  const { id, mac } = (await account.addBoard({ name: 'Greenhouse' })).device;
  await account.takeOffline(id);
  await app.goto('/flash');

  await connectBoard(app, { mac });
  await expect(app.getByText('Known board')).toBeVisible();
  await expect(app.getByLabel('Board name')).toHaveValue('Greenhouse');
  await installAndJoin(app);

  await expect(app.getByText('Greenhouse', { exact: true })).toHaveCount(1);
  expect(await account.fetchBody('/devices')).toMatchObject([{ id, status: 'online' }]);
});

test('acceptance 3: an S3 without PSRAM shows 0 MB and gets the no-PSRAM build', async ({
  app,
}) => {
  await app.goto('/flash');

  await connectBoard(app, { model: 's3-n8' });

  await expect(app.getByRole('group', { name: 'PSRAM: 0 MB' })).toBeVisible();
  await expect(app.getByText('Build for S3 without PSRAM')).toBeVisible();
});

test('an unsupported chip stops the flow', async ({ app }) => {
  await app.goto('/flash');

  await connectBoard(app, { model: 'h2' });

  await expect(getHeading(app, 'This chip is not supported')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Install Tinwire' })).toBeHidden();
});

test('a new board joins the list under its typed name', async ({ app }) => {
  await app.goto('/flash');
  await connectBoard(app, { model: 'classic' });
  await app.getByLabel('Board name').fill(' Garage ');

  await installAndJoin(app);

  await expect(app.getByText('Garage', { exact: true })).toBeVisible();
});

test('changing Wi-Fi goes from detection straight to the networks', async ({ app, account }) => {
  const { id, mac } = await account.createDevice({ name: 'Greenhouse' });
  await app.goto('/flash');
  await connectBoard(app, { mac });
  await installAndJoin(app);

  await app.goto(`/flash?deviceId=${id}&mode=wifi`);
  await connectBoard(app, { mac });
  await selectNetwork(app, 'Makerspace');

  await expectToast(app, 'Greenhouse is online');
});

test('an iPhone returns to the list when the new board appears', async ({ app, account }) => {
  await removeUsbSupport(app);
  await app.goto('/flash');
  await getHeading(app, 'Continue on a computer').waitFor();

  await account.addBoard({ name: 'Garage' });

  await expect(app).toHaveURL('/devices');
});
