import type { AlertEvent, Locale, PushToken } from '@tinwire/protocol';
import { ALERT_COLUMNS } from '../alerts/queries';
import type { Database, Queryable } from '../database/database';

/** One alert for one signed-in phone. */
export interface PushReference {
  alertId: string;
  sessionId: string;
}

/** Replaces the session's previous token, and takes the token from any session that had it. */
export async function savePushToken(database: Database, sessionId: string, pushToken: PushToken) {
  await database.runTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [sessionId]);
    await transaction.execute('DELETE FROM push_tokens WHERE session_id = $1', [sessionId]);
    await transaction.execute(
      `INSERT INTO push_tokens (session_id, token, platform) VALUES ($1, $2, $3)
       ON CONFLICT (token) DO UPDATE SET session_id = $1, platform = $3`,
      [sessionId, pushToken.token, pushToken.platform],
    );
  });
}

export async function deletePushToken(database: Queryable, token: string): Promise<void> {
  await database.execute('DELETE FROM push_tokens WHERE token = $1', [token]);
}

/** Returns the owner's sessions that have a token for one of `platforms`, or none when muted. */
export function listPushRecipients(database: Queryable, deviceId: string, platforms: string[]) {
  return database.queryRows<{ sessionId: string }>(
    `SELECT session_id FROM devices
     JOIN sessions ON user_id = owner_id
     JOIN push_tokens ON session_id = sessions.id
     WHERE devices.id = $1 AND NOT alerts_muted AND platform = ANY($2)`,
    [deviceId, platforms],
  );
}

/** Returns undefined once the alert has been deleted or the phone has signed out. */
export function findPushDetails(database: Queryable, { alertId, sessionId }: PushReference) {
  return database.queryOptionalRow<AlertEvent & PushToken & { deviceName: string; locale: Locale }>(
    `SELECT ${ALERT_COLUMNS}, devices.name AS device_name, locale, token, platform
     FROM alerts
     JOIN devices ON devices.id = device_id
     JOIN users ON users.id = owner_id
     JOIN push_tokens ON session_id = $2
     WHERE alerts.id = $1`,
    [alertId, sessionId],
  );
}
