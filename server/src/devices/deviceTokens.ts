import { generateToken, hashToken } from '../auth/tokens';
import type { Queryable } from '../database/database';
import type { DeviceIdentity } from '../gateway/deviceConnection';

const MAX_UNUSED_TOKEN_COUNT = 10;

/** The oldest token, which the board may still be using, stays valid until a newer one connects. */
export async function issueDeviceToken(database: Queryable, deviceId: string): Promise<string> {
  const token = generateToken();
  await database.execute('INSERT INTO device_tokens (token_hash, device_id) VALUES ($1, $2)', [
    hashToken(token),
    deviceId,
  ]);
  await database.execute(
    `WITH tokens AS (SELECT creation_order FROM device_tokens WHERE device_id = $1)
     DELETE FROM device_tokens
     WHERE device_id = $1
       AND creation_order > (SELECT min(creation_order) FROM tokens)
       AND creation_order IN (SELECT * FROM tokens ORDER BY creation_order DESC OFFSET $2)`,
    [deviceId, MAX_UNUSED_TOKEN_COUNT],
  );
  return token;
}

/** Finds the device of `token` and revokes its older tokens. */
export function authenticateDevice(database: Queryable, token: string) {
  return database.queryOptionalRow<DeviceIdentity>(
    {
      name: 'authenticate-device',
      text: `WITH presented AS (SELECT * FROM device_tokens WHERE token_hash = $1),
             revoked AS (
               DELETE FROM device_tokens AS older USING presented
               WHERE older.device_id = presented.device_id
                 AND older.creation_order < presented.creation_order)
             SELECT device_id, owner_id FROM presented JOIN devices ON id = device_id`,
    },
    [hashToken(token)],
  );
}
