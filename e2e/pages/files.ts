import type { Page } from '@playwright/test';
import type { Account } from '../support/account';
import { getDialogButton, pressButton } from './common';

export function getFile(app: Page, path: string) {
  return app.getByRole('button').getByText(path, { exact: true });
}

/** Puts files on a board without going through the screens. */
export async function storeFiles(
  account: Account,
  device: { path: string },
  contents: Record<string, string | Buffer>,
): Promise<void> {
  for (const [path, content] of Object.entries(contents)) {
    await account.request('PUT', `${device.path}/files/content?path=${path}`, Buffer.from(content));
  }
}

export async function uploadFile(app: Page, name: string, content: string | Buffer): Promise<void> {
  const fileChooser = app.waitForEvent('filechooser');
  await pressButton(app, 'Upload a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function chooseFileAction(app: Page, path: string, action: string): Promise<void> {
  await pressButton(app, `Actions for ${path}`);
  await getDialogButton(app, action).click();
  await app.getByRole('dialog', { name: path, exact: true }).waitFor({ state: 'hidden' });
}
