import { ALERT_PAGE_SIZE, type AlertEvent, type AlertSummary } from '@tinwire/protocol';
import type { Queryable } from '../database/database';

const SUMMARY_ALERT_COUNT = 3;

/** Here `id` is chosen by whoever raises the alert, and is unique for the device. */
export type NewAlert = Pick<AlertEvent, 'id' | 'kind'> &
  Partial<Omit<AlertEvent, 'deviceId' | 'read'>>;

export const ALERT_COLUMNS = `alerts.id, alerts.device_id, kind, key, value, "limit", message,
  parameters, cause, ts, read`;

/**
 * Adds the `unit` of the variable named by `key` to the parameters. Returns undefined when the
 * device already has an alert with this `id`.
 */
export function insertAlert(
  database: Queryable,
  deviceId: string,
  alert: NewAlert & { ts: number },
) {
  const { id, kind, key = '', value, limit, message = '', parameters = {}, cause, ts } = alert;
  return database.queryOptionalRow<AlertEvent>(
    `INSERT INTO alerts (device_id, source_id, kind, key, value, "limit", message, cause, ts, parameters)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10::jsonb || jsonb_strip_nulls(
       jsonb_build_object('unit', (SELECT unit FROM variables WHERE device_id = $1 AND key = $4))))
     ON CONFLICT (device_id, source_id) DO NOTHING
     RETURNING ${ALERT_COLUMNS}`,
    [deviceId, id, kind, key, value, limit, message, cause, ts, parameters],
  );
}

export function listAlerts(
  database: Queryable,
  ownerId: string,
  { deviceId, beforeId }: { deviceId?: string; beforeId?: string },
): Promise<AlertEvent[]> {
  return database.queryRows<AlertEvent>(
    `SELECT ${ALERT_COLUMNS}
     FROM devices, LATERAL (
       SELECT * FROM alerts
       WHERE device_id = devices.id
         AND ($3::uuid IS NULL
              OR (ts, creation_order) < (SELECT ts, creation_order FROM alerts WHERE id = $3))
       ORDER BY ts DESC, creation_order DESC LIMIT $4) AS alerts
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR devices.id = $2)
     ORDER BY ts DESC, alerts.creation_order DESC LIMIT $4`,
    [ownerId, deviceId, beforeId, ALERT_PAGE_SIZE],
  );
}

/** The board with the newest alert comes first. */
export async function listAlertSummaries(database: Queryable, ownerId: string) {
  const rows = await database.queryRows<AlertEvent & { totalCount: number; unreadCount: number }>(
    `SELECT ${ALERT_COLUMNS}, total_count, unread_count
     FROM devices,
       LATERAL (SELECT count(*) AS total_count, count(*) FILTER (WHERE NOT read) AS unread_count
                FROM alerts WHERE device_id = devices.id) AS counts,
       LATERAL (SELECT * FROM alerts WHERE device_id = devices.id
                ORDER BY ts DESC, creation_order DESC LIMIT $2) AS alerts
     WHERE owner_id = $1 ORDER BY ts DESC, alerts.creation_order DESC`,
    [ownerId, SUMMARY_ALERT_COUNT],
  );
  const summaries = new Map<string, AlertSummary>();
  for (const { totalCount, unreadCount, ...alert } of rows) {
    const { deviceId } = alert;
    const latestAlerts = [...(summaries.get(deviceId)?.latestAlerts ?? []), alert];
    summaries.set(deviceId, { deviceId, totalCount, unreadCount, latestAlerts });
  }
  return [...summaries.values()];
}

/** Marks every alert of the owner when `alertIds` is absent. */
export async function markAlertsRead(database: Queryable, ownerId: string, alertIds?: string[]) {
  await database.execute(
    `UPDATE alerts SET read = true FROM devices
     WHERE devices.id = device_id AND owner_id = $1 AND NOT read
       AND ($2::uuid[] IS NULL OR alerts.id = ANY($2))`,
    [ownerId, alertIds],
  );
}

/** Keeps the newest `keptCount` alerts of each device. */
export async function deleteOldAlerts(database: Queryable, keptCount: number): Promise<void> {
  await database.execute(
    `DELETE FROM alerts
     USING devices, LATERAL (SELECT id FROM alerts WHERE device_id = devices.id
                             ORDER BY ts DESC, creation_order DESC OFFSET $1) AS old_alerts
     WHERE alerts.id = old_alerts.id`,
    [keptCount],
  );
}
