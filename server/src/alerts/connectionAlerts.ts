import { OFFLINE_ALERT_DELAY_MS, OFFLINE_TIMEOUT_MS, type DeviceStatus } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import type { DeviceIdentity } from '../gateway/deviceConnection';
import type { AlertRecorder } from './alertRecorder';

interface ConnectionState extends DeviceIdentity {
  status: DeviceStatus;
  lastSeenAt: number;
  /** The id of the `offline` alert that no `online` alert has followed yet. */
  openAlertId: string | null;
}

/**
 * The lock delays a status change until the commit, so that its own check sees the alert. Returns
 * undefined for a device that is deleted or has these alerts turned off.
 */
function lockConnectionState(transaction: Queryable, deviceId: string) {
  return transaction.queryOptionalRow<ConnectionState>(
    `SELECT id AS device_id, owner_id, status, last_seen_at,
            (SELECT CASE kind WHEN 'offline' THEN id END FROM alerts
             WHERE device_id = $1 AND kind IN ('offline', 'online')
             ORDER BY ts DESC, creation_order DESC LIMIT 1) AS open_alert_id
     FROM devices WHERE id = $1 AND offline_alerts_enabled FOR SHARE`,
    [deviceId],
  );
}

/** Raises an alert when a board has been silent for five minutes, and another when it is back. */
export function registerConnectionAlerts(context: ServerContext, alerts: AlertRecorder): void {
  const { clock, database, jobs, presence } = context;
  /** Until then a board may be silent only because this server was down. */
  const reconnectDeadline = clock.now() + OFFLINE_TIMEOUT_MS;

  const job = jobs.define('check-connection', async ({ deviceId }: { deviceId: string }) => {
    const stored = await database.runTransaction(async (transaction) => {
      const device = await lockConnectionState(transaction, deviceId);
      return device && { ownerId: device.ownerId, alert: await storeDueAlert(transaction, device) };
    });
    if (stored?.alert) alerts.publishAlert(stored.ownerId, stored.alert);
  });

  /** Schedules another check when the `offline` alert is not due yet. */
  async function storeDueAlert(transaction: Queryable, device: ConnectionState) {
    const { deviceId, status, lastSeenAt, openAlertId } = device;
    if (status === 'online' && openAlertId) {
      const id = `online:${openAlertId}`;
      return alerts.storeAlert(transaction, deviceId, { id, kind: 'online' });
    }
    if (status !== 'offline') return undefined;

    const delayMs = Math.max(lastSeenAt + OFFLINE_ALERT_DELAY_MS, reconnectDeadline) - clock.now();
    if (delayMs > 0) {
      await scheduleCheck(transaction, deviceId, delayMs);
      return undefined;
    }
    const id = `offline:${lastSeenAt}`;
    return alerts.storeAlert(transaction, deviceId, { id, kind: 'offline' });
  }

  function scheduleCheck(queryable: Queryable, deviceId: string, delayMs: number): Promise<void> {
    return job.enqueue(queryable, { deviceId }, { delayMs, key: `check-connection:${deviceId}` });
  }

  // The delay counts from the status change, so that a server outage leaves time to reconnect.
  presence.onStatusChange(async ({ deviceId, status, previousStatus }, transaction) => {
    if (previousStatus === 'provisioning') return;
    const delayMs = status === 'offline' ? OFFLINE_ALERT_DELAY_MS - OFFLINE_TIMEOUT_MS : 0;
    await scheduleCheck(transaction, deviceId, delayMs);
  });
}
