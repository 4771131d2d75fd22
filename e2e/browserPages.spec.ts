import { getButton, getDialogButton, getHeading, pressButton } from './pages/common';
import { fetchScripts, replaceCode } from './pages/editor';
import { removeWebSerial } from './pages/webSerial';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test.describe('in the editor', () => {
  let device;

  test.beforeEach(async ({ app, account, server }) => {
    ({ device } = await account.addBoard({ script: 'let target = 2100' }));
    await app.goto(`${server.url}/editor`);
    await getButton(app, 'Sent versions').waitFor();
  });

  test('Ctrl+S saves while Caps Lock is on', async ({ app, account }) => {
    await replaceCode(app, 'print("saved")');

    await app.keyboard.press('Control+S');

    await expect
      .poll(() => fetchScripts(account, device))
      .toMatchObject([{ content: 'print("saved")' }]);
  });

  test('a dialog returns the focus to the button that opened it', async ({ app }) => {
    await pressButton(app, 'Sent versions');

    await getDialogButton(app, 'Close').click();

    await expect(getButton(app, 'Sent versions')).toBeFocused();
  });

  test('a list that cannot load offline shows the cause', async ({ app }) => {
    await app.context().setOffline(true);

    await pressButton(app, 'Sent versions');

    await expect(app.getByRole('dialog')).toContainText('The server cannot be reached');
  });

  test('a render error shows a message', async ({ app }) => {
    // The dialog's render calls this constructor.
    await app.evaluate('delete Intl.DateTimeFormat');

    await pressButton(app, 'Sent versions');

    await expect(getHeading(app, 'Something went wrong')).toBeVisible();
  });
});

test('a page opens in a browser with an unknown time zone', async ({ app, account, server }) => {
  const { database } = server.context;
  await database.execute('UPDATE users SET time_zone = NULL WHERE id = $1', [account.id]);
  await app.addInitScript(
    "Intl.DateTimeFormat.prototype.resolvedOptions = () => ({ timeZone: 'Etc/Unknown' })",
  );

  await app.goto(`${server.url}/editor`);

  await expect(getHeading(app, 'No boards yet')).toBeVisible();
});

for (const path of ['/editor', '/flash']) {
  test(`${path} reports an insecure address before sign-in`, async ({ page, server }) => {
    await removeWebSerial(page);
    await page.addInitScript("Object.defineProperty(window, 'isSecureContext', { value: false })");

    await page.goto(server.url + path);

    await expect(getHeading(page, 'This address is not secure')).toBeVisible();
  });
}
