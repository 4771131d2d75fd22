import type { Page } from '@playwright/test';
import type { DevServer } from '@tinwire/dev-server';
import { waitUntil } from '@tinwire/server/testing';

/** Also waits for the page's socket. Until then, a control cannot send and events are lost. */
export async function startConnected(page: Page, url: string): Promise<void> {
  let isConnected = false;
  page.on('websocket', (socket) =>
    // The page sends its first ping once it has handled `auth_ack`.
    socket.on('framereceived', ({ payload }) => (isConnected ||= payload.includes('"pong"'))),
  );
  await page.goto(url);
  await waitUntil(() => isConnected);
}

/** The preview itself still loads, as the app on a phone does. */
export async function startInAirplaneMode(page: Page, server: DevServer, path: string) {
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: false })");
  await page.goto(path);
}
