import type { TelemetryPoint } from '@tinwire/protocol';
import type { Database } from '../../database/database';
import { createAlertFrame, ResendingBoard, waitUntil, type TestUser } from '../../testing';
import { listStoredPoints } from '../../testing/storedTelemetry';

const BOARD_COUNT = 20;
const PUBLISH_INTERVAL_MS = 25;
const POINTS_PER_ALERT = 40;

async function startPublishingBoard(user: TestUser, serverUrls: string[]) {
  const { id: deviceId, token } = await user.createDevice();
  const variables = [{ key: 'count', type: 'number', writable: false } as const];
  const board = new ResendingBoard({ serverUrls, token, variables });
  await waitUntil(() => board.isConnected);

  const startTs = Date.now();
  const points: TelemetryPoint[] = [];
  const alertIds: string[] = [];
  const timer = setInterval(() => {
    const point = { key: 'count', value: points.length, ts: startTs + points.length };
    points.push(point);
    board.sendReliably({ type: 'telemetry', points: [point] });
    if (point.value % POINTS_PER_ALERT !== 0) return;
    const alert = createAlertFrame();
    alertIds.push(alert.id);
    board.sendReliably(alert);
  }, PUBLISH_INTERVAL_MS);
  return { deviceId, board, points, alertIds, timer };
}

/** Starts boards that publish points and alerts without pause, and records what they send. */
export async function startPublishingBoards(user: TestUser, serverUrls: string[]) {
  const publishers = await Promise.all(
    Array.from({ length: BOARD_COUNT }, () => startPublishingBoard(user, serverUrls)),
  );
  return {
    listSentPoints: () => publishers.map(({ points }) => points),
    listSentAlertIds: () => publishers.flatMap(({ alertIds }) => alertIds).sort(),
    listStoredPoints: (database: Database) =>
      Promise.all(publishers.map(({ deviceId }) => listStoredPoints(database, deviceId))),
    async listStoredAlertIds(database: Database) {
      const rows = await database.queryRows<{ sourceId: string }>('SELECT source_id FROM alerts');
      return rows.map(({ sourceId }) => sourceId).sort();
    },
    /** Stops publishing, and disconnects once the server has acknowledged everything. */
    async stop() {
      for (const { timer } of publishers) clearInterval(timer);
      await waitUntil(() => publishers.every(({ board }) => board.isSynchronized));
      for (const { board } of publishers) board.close();
    },
  };
}
