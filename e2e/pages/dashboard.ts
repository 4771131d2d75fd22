import type { Locator, Page } from '@playwright/test';
import type { DevServer } from '@tinwire/dev-server';
import type { VariableDeclaration, VariableValue } from '@tinwire/protocol';
import { importHistory } from '@tinwire/server';
import type { Account } from '../support/account';

interface TestVariable extends Partial<VariableDeclaration> {
  key: string;
  value?: VariableValue;
  ageMs?: number;
}

interface Point {
  x: number;
  y: number;
}

/** An online board that sends only what the test tells it to, after the given first values. */
export async function connectTestBoard(
  account: Account,
  variables: TestVariable[],
  name = 'Workbench',
) {
  const device = await account.createDevice({ name });
  const board = await device.connect();
  board.send({ type: 'script_status', state: 'running', path: 'main.tin' });
  await board.declareVariables(...variables.map(({ value, ageMs, ...declaration }) => declaration));
  await board.publishPoints(
    ...variables.flatMap(({ key, value, ageMs = 0 }) =>
      value === undefined ? [] : { key, value, ts: Date.now() - ageMs },
    ),
  );
  return { device, board };
}

/** Stores `values`, oldest first and `intervalMs` apart, so that the last is one interval old. */
export function storeHistory(
  server: DevServer,
  { deviceId, key, intervalMs }: { deviceId: string; key: string; intervalMs: number },
  values: VariableValue[],
): Promise<void> {
  const startTs = Date.now() - values.length * intervalMs;
  const points = values.map((value, index) => ({ value, ts: startTs + index * intervalMs }));
  return importHistory(server.context.database, deviceId, key, points);
}

export function getTile(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

/** `fractionX` and `fractionY` run from 0 at the top left of `locator` to 1. */
export async function getPoint(locator: Locator, fractionX = 0.5, fractionY = 0.5): Promise<Point> {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');
  return { x: box.x + fractionX * box.width, y: box.y + fractionY * box.height };
}

/** Presses at `point` and leaves the pointer down. */
export async function startPress(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
}

/** Drags across `locator` between two fractions of its width, and leaves the pointer down. */
export async function startDrag(locator: Locator, fromX: number, toX: number): Promise<void> {
  const page = locator.page();
  const start = await getPoint(locator, fromX);
  const end = await getPoint(locator, toX);
  await startPress(page, start);
  await page.mouse.move(end.x, end.y, { steps: 10 });
}

/** Holds a tile until it has grown to its lifted size, and leaves the pointer down. */
export async function liftTile(page: Page, name: string): Promise<void> {
  const tile = getTile(page, name);
  // The grid ignores a press until it has positioned its tiles absolutely.
  await tile.locator('xpath=../parent::*[contains(@style, "position: absolute")]').waitFor();
  await startPress(page, await getPoint(tile, 0.5, 0.2));
  await page.locator('[style*="scale(1.03)"]', { has: tile }).waitFor();
}

export async function openTileOptions(page: Page, name: string): Promise<Locator> {
  await liftTile(page, name);
  await page.mouse.up();
  return page.getByRole('dialog', { name });
}

export async function swipeCard(page: Page, name: string): Promise<void> {
  await startDrag(page.getByRole('button', { name }), 0.9, 0.3);
  await page.mouse.up();
}
