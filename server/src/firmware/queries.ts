import type { BuildName, CodedMessage, FirmwareUpdate } from '@tinwire/protocol';
import type { Queryable } from '../database/database';

export interface UpdateRow extends FirmwareUpdate {
  deviceId: string;
  ownerId: string;
  updatedAt: number;
}

export interface DeviceFirmware {
  firmwareVersion: string;
  firmwareBuild: BuildName | null;
  isOnline: boolean;
}

const UPDATE_COLUMNS = `device_id, state, version, progress, error, updated_at,
  (SELECT owner_id FROM devices WHERE id = device_id)`;

export function getDeviceFirmware(database: Queryable, deviceId: string): Promise<DeviceFirmware> {
  return database.queryRow(
    `SELECT firmware_version, firmware_build, status = 'online' AS is_online
     FROM devices WHERE id = $1`,
    [deviceId],
  );
}

export function findUpdate(database: Queryable, deviceId: string): Promise<UpdateRow | undefined> {
  return database.queryOptionalRow(
    `SELECT ${UPDATE_COLUMNS} FROM firmware_updates WHERE device_id = $1`,
    [deviceId],
  );
}

/** Returns undefined when the board already has an update in progress. */
export function createUpdate(
  database: Queryable,
  update: { deviceId: string; previousVersion: string; version: string },
  now: number,
): Promise<UpdateRow | undefined> {
  return database.queryOptionalRow(
    `INSERT INTO firmware_updates (device_id, state, previous_version, version, updated_at)
     VALUES ($1, 'sending', $2, $3, $4)
     ON CONFLICT (device_id) DO UPDATE
       SET state = 'sending', previous_version = $2, version = $3, updated_at = $4,
           progress = 0, error = NULL
       WHERE firmware_updates.state NOT IN ('sending', 'restarting')
     RETURNING ${UPDATE_COLUMNS}`,
    [update.deviceId, update.previousVersion, update.version, now],
  );
}

export function advanceSendingUpdate(
  database: Queryable,
  deviceId: string,
  { state, progress, error }: Partial<FirmwareUpdate>,
  now: number,
): Promise<UpdateRow[]> {
  return database.queryRows(
    `UPDATE firmware_updates
     SET state = coalesce($2, state), progress = greatest($3, progress), error = $4, updated_at = $5
     WHERE device_id = $1 AND state = 'sending'
     RETURNING ${UPDATE_COLUMNS}`,
    [deviceId, state, progress, error, now],
  );
}

/**
 * Derives the result from the version in a board's `hello`. Even `done` can turn into a rollback,
 * because the board keeps new firmware only once it has received `hello_ack`.
 */
export function settleUpdate(
  database: Queryable,
  deviceId: string,
  runningVersion: string,
  now: number,
): Promise<UpdateRow[]> {
  return database.queryRows(
    `UPDATE firmware_updates
     SET state = CASE WHEN version = $2 THEN 'done' ELSE 'rolled_back' END,
         error = NULL, updated_at = $3
     WHERE device_id = $1
       AND (version = $2 AND state <> 'done'
         OR previous_version = $2 AND progress = 100 AND state <> 'rolled_back')
     RETURNING ${UPDATE_COLUMNS}`,
    [deviceId, runningVersion, now],
  );
}

export function failStalledUpdates(
  database: Queryable,
  stall: { state: FirmwareUpdate['state']; timeoutMs: number; error: CodedMessage },
  now: number,
): Promise<UpdateRow[]> {
  return database.queryRows(
    `UPDATE firmware_updates SET state = 'failed', error = $3, updated_at = $4
     WHERE state = $1 AND updated_at <= $2
     RETURNING ${UPDATE_COLUMNS}`,
    [stall.state, now - stall.timeoutMs, stall.error, now],
  );
}
