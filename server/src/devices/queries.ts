import { CHIP_NAMES, type Device, type EndpointRequest, type endpoints } from '@tinwire/protocol';
import { lockUser } from '../account/queries';
import type { Database, Queryable } from '../database/database';
import { ApiError } from '../http/apiError';
import { MAX_DEVICE_COUNT } from '../limits';
import { listPreviewVariables } from '../variables/queries';
import { issueDeviceToken } from './deviceTokens';
import { createDeviceNotFoundError } from './ownership';

type DeviceRegistration = EndpointRequest<typeof endpoints.registerDevice>['body'];
type DeviceChanges = EndpointRequest<typeof endpoints.updateDevice>['body'];

async function selectDevices(database: Queryable, column: 'id' | 'owner_id', value: string) {
  const rows = await database.queryRows<Omit<Device, 'previewVariables'>>(
    `SELECT id, owner_id, mac, name, chip, flash_mb, psram_mb, psram_mode, firmware_version,
            firmware_build, script_name, script_state, status, last_seen_at, connected_at,
            alerts_muted, offline_alerts_enabled,
            (SELECT id FROM scripts WHERE device_id = devices.id AND filename = script_name)
              AS active_script_id
     FROM devices WHERE ${column} = $1 ORDER BY creation_order`,
    [value],
  );
  const devices = new Map<string, Device>(
    rows.map((row) => [row.id, { ...row, previewVariables: [] }]),
  );
  for (const variable of await listPreviewVariables(database, [...devices.keys()])) {
    devices.get(variable.deviceId)?.previewVariables.push(variable);
  }
  return [...devices.values()];
}

export function listDevices(database: Queryable, ownerId: string): Promise<Device[]> {
  return selectDevices(database, 'owner_id', ownerId);
}

/** Does not check the owner. */
export async function getDevice(database: Queryable, deviceId: string): Promise<Device> {
  const [device] = await selectDevices(database, 'id', deviceId);
  if (!device) throw createDeviceNotFoundError(deviceId);
  return device;
}

async function assertBelowDeviceLimit(transaction: Queryable, ownerId: string, mac: string) {
  // The lock makes concurrent registrations count each other.
  await lockUser(transaction, ownerId);
  const { count } = await transaction.queryRow<{ count: number }>(
    'SELECT count(*) FROM devices WHERE owner_id = $1 AND mac <> $2',
    [ownerId, mac],
  );
  if (count >= MAX_DEVICE_COUNT) {
    throw new ApiError('limit-reached', `An account may have ${MAX_DEVICE_COUNT} devices`);
  }
}

/** Creates a device, or reuses the owner's device that has the same MAC. */
export async function registerDevice(
  database: Database,
  ownerId: string,
  { mac, name, chip, flashMb, psramMb, psramMode }: DeviceRegistration,
): Promise<{ device: Device; deviceToken: string }> {
  const defaultName = `${CHIP_NAMES[chip]} ${mac.slice(-4)}`;
  const { id, deviceToken } = await database.runTransaction(async (transaction) => {
    await assertBelowDeviceLimit(transaction, ownerId, mac);
    const device = await transaction.queryRow<{ id: string }>(
      `INSERT INTO devices (owner_id, mac, name, chip, flash_mb, psram_mb, psram_mode)
       VALUES ($1, $2, coalesce($3, $4), $5, $6, $7, $8)
       ON CONFLICT (owner_id, mac) DO UPDATE
       SET name = coalesce($3, devices.name), chip = $5, flash_mb = $6, psram_mb = $7, psram_mode = $8
       RETURNING id`,
      [ownerId, mac, name, defaultName, chip, flashMb, psramMb, psramMode],
    );
    return { id: device.id, deviceToken: await issueDeviceToken(transaction, device.id) };
  });
  return { device: await getDevice(database, id), deviceToken };
}

export async function updateDevice(database: Queryable, deviceId: string, changes: DeviceChanges) {
  await database.execute(
    `UPDATE devices
     SET name = coalesce($2, name),
         alerts_muted = coalesce($3, alerts_muted),
         offline_alerts_enabled = coalesce($4, offline_alerts_enabled)
     WHERE id = $1`,
    [deviceId, changes.name, changes.alertsMuted, changes.offlineAlertsEnabled],
  );
}

export async function deleteDevice(database: Queryable, deviceId: string): Promise<void> {
  await database.execute('DELETE FROM devices WHERE id = $1', [deviceId]);
}
