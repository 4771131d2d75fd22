import { test as baseTest, expect, type Page } from '@playwright/test';
import { startDevServer, type DevServer } from '@tinwire/dev-server';
import type { ServerDependencies } from '@tinwire/server';
import { createTestDatabase, findFreePort } from '@tinwire/server/testing';
import { createAccount, type Account } from './account';
import { recordToasts } from './toasts';

interface TestFixtures {
  account: Account;
  /** The `page`, signed in to `account`. */
  app: Page;
  /** What the phone's system answers. With null, it has not been asked yet. */
  pushPermission: 'granted' | 'denied' | null;
}

interface WorkerFixtures {
  /** A spec file overrides this to hand the server a mailer or a language model. */
  serverDependencies: Partial<Omit<ServerDependencies, 'settings'>>;
  server: DevServer;
}

/** Fills the preview's storage before its first load, so that a reload keeps what the app stored. */
async function presetStorage(page: Page, key: string, value: string): Promise<void> {
  await page.addInitScript(
    (item) => {
      if (localStorage.getItem(`preset.${item.key}`)) return;
      localStorage.setItem(`preset.${item.key}`, 'true');
      localStorage.setItem(item.key, item.value);
    },
    { key, value },
  );
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverDependencies: [{}, { scope: 'worker' }],
  pushPermission: ['granted', { option: true }],
  baseURL: process.env.PREVIEW_URL,

  server: [
    async ({ serverDependencies }, provide) => {
      const database = await createTestDatabase();
      const port = await findFreePort();
      const server = await startDevServer({
        databaseUrl: database.url,
        publicUrl: `http://127.0.0.1:${port}`,
        host: '127.0.0.1',
        port,
        previewOrigins: [String(process.env.PREVIEW_URL)],
        ...serverDependencies,
      });
      await provide(server);
      await server.close();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async page({ page, server, pushPermission }, provide) {
    await page.context().addInitScript(`globalThis.tinwireServerUrl = '${server.url}'`);
    if (pushPermission) await presetStorage(page, 'tinwire.dev.pushPermission', pushPermission);
    await recordToasts(page);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async account({ server }, provide) {
    const account = await createAccount(server);
    await provide(account);
    account.stopBoards();
  },

  async app({ page, account: { accessToken, refreshToken } }, provide) {
    await presetStorage(page, 'tinwire.tokens', JSON.stringify({ accessToken, refreshToken }));
    await provide(page);
  },
});

export { expect };
