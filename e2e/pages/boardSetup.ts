import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DEFAULT_ACCESS_POINT } from '@tinwire/simulator';
import type { UsbBoardOptions } from '@tinwire/simulator/usb';
import { pressButton } from './common';

function createMac(): string {
  return randomBytes(6).toString('hex').toUpperCase();
}

/** Plugs a simulated board into the app's preview. The dev server keeps one board for each MAC. */
export async function plugBoard(app: Page, options: Partial<UsbBoardOptions> = {}): Promise<void> {
  const board = { mac: createMac(), ...options };
  await app.waitForFunction('globalThis.previewUsb');
  await app.evaluate(`previewUsb.host.plugBoard(${JSON.stringify(board)})`);
}

export async function unplugBoard(app: Page): Promise<void> {
  await app.waitForFunction('globalThis.previewUsb');
  await app.evaluate('previewUsb.host.unplugBoard()');
}

export async function connectBoard(app: Page, options?: Partial<UsbBoardOptions>): Promise<void> {
  await plugBoard(app, options);
  await pressButton(app, 'Connect board');
}

/** Makes the preview behave as an iPhone does. Call it before the first navigation. */
export async function removeUsbSupport(app: Page): Promise<void> {
  await app.addInitScript('globalThis.previewLacksUsb = true');
}

export function selectNetwork(page: Page, ssid: string): Promise<void> {
  return page.getByRole('button', { name: ssid }).click();
}

export async function submitPassword(page: Page, password = DEFAULT_ACCESS_POINT.password) {
  await page.getByLabel('Wi-Fi password').fill(password);
  await pressButton(page, 'Join network');
}

export async function joinDefaultNetwork(page: Page): Promise<void> {
  await selectNetwork(page, DEFAULT_ACCESS_POINT.ssid);
  await submitPassword(page);
}
