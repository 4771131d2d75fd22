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

/** Returns undefined for a device that is deleted or has these alerts turned off. */
function findConnectionState(database: Queryable, deviceId: string) {
  return database.queryOptionalRow<ConnectionState>(
    `SELECT id AS device_id, owner_id, status, last_seen_at,
            (SELECT CASE kind WHEN 'offline' THEN id END FROM alerts
             WHERE device_id = $1 AND kind IN ('offline', 'online')
             ORDER BY ts DESC, creation_order DESC LIMIT 1) AS open_alert_id
     FROM devices WHERE id = $1 AND offline_alerts_enabled`,
    [deviceId],
  );
}

/** Raises an alert when a board has been silent for five minutes, and another when it is back. */
export function registerConnectionAlerts(context: ServerContext, alerts: AlertRecorder): void {
  const { clock, database, jobs, presence } = context;
  /** Until then a board may be silent only because this server was down. */
  const reconnectDeadline = clock.now() + OFFLINE_TIMEOUT_MS;

  const job = jobs.define('check-connection', async ({ deviceId }: { deviceId: string }) => {
    const device = await findConnectionState(database, deviceId);
    if (device?.status === 'online' && device.openAlertId) {
      await alerts.recordAlert(device, { id: `online:${device.openAlertId}`, kind: 'online' });
    } else if (device?.status === 'offline') {
      const dueAt = Math.max(device.lastSeenAt + OFFLINE_ALERT_DELAY_MS, reconnectDeadline);
      if (clock.now() < dueAt) await scheduleCheck(database, deviceId, dueAt - clock.now());
      else
        await alerts.recordAlert(device, { id: `offline:${device.lastSeenAt}`, kind: 'offline' });
    }
  });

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
