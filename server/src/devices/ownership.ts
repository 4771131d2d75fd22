import type { Queryable } from '../database/database';
import { ApiError } from '../http/apiError';

export function createDeviceNotFoundError(deviceId: string): ApiError {
  return new ApiError('not-found', `No device with id ${deviceId}`);
}

/** Throws `not-found` both for a missing device and for another user's. */
export async function assertDeviceOwner(
  database: Queryable,
  userId: string,
  deviceId: string,
): Promise<void> {
  const rowCount = await database.execute(
    { name: 'check-device-owner', text: 'SELECT FROM devices WHERE id = $1 AND owner_id = $2' },
    [deviceId, userId],
  );
  if (rowCount === 0) throw createDeviceNotFoundError(deviceId);
}
