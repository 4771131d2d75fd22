import { joinDefaultNetwork } from './pages/boardSetup';
import { getHeading, pressButton } from './pages/common';
import { attachSerialBoard, dismissPortChooser, removeWebSerial } from './pages/webSerial';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test('a board flashed over Web Serial comes online and opens in the editor', async ({
  app,
  account,
  server,
}) => {
  await account.createDevice({ name: 'Greenhouse' });
  await attachSerialBoard(app, { model: 'classic' });
  await app.goto(`${server.url}/flash`);

  await pressButton(app, 'Connect board');
  await app.getByLabel('Board name').fill('Garage');
  await pressButton(app, 'Install Tinwire');
  await joinDefaultNetwork(app);
  await pressButton(app, 'Write a script');

  const [, device] = await account.fetchBody('/devices');
  expect(device).toMatchObject({ name: 'Garage', chip: 'CLASSIC', status: 'online' });
  await expect(app).toHaveURL(`${server.url}/editor?device=${device.id}`);
});

test('closing the list of ports gets advice for a computer', async ({ app, server }) => {
  await app.goto(`${server.url}/flash`);
  await dismissPortChooser(app);

  await pressButton(app, 'Connect board');

  await expect(app.getByText('Install its USB driver')).toBeVisible();
});

test('a browser without Web Serial is told so before sign-in', async ({ page, server }) => {
  await removeWebSerial(page);

  await page.goto(`${server.url}/flash`);

  await expect(getHeading(page, 'This browser cannot use USB')).toBeVisible();
});
