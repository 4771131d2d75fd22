import type { RefusalCode } from '@tinwire/protocol';
import type { Infrastructure } from '../infrastructure';
import { MINUTE_MS, type Clock } from '../runtime/clock';
import { TokenBucket, type RateLimit } from '../runtime/tokenBucket';
import type { DeviceConnection } from './deviceConnection';

/** Returns false, and reports the refusal to the board's terminal, past the limit. */
export type DeviceRateLimiter = (connection: DeviceConnection, count?: number) => boolean;

function deleteFullBuckets(bucketsByDevice: Map<string, TokenBucket>, clock: Clock): void {
  for (const [deviceId, bucket] of bucketsByDevice) {
    if (bucket.isFull(clock.now())) bucketsByDevice.delete(deviceId);
  }
}

/** Limits one kind of data from each board. Reconnecting does not renew a board's burst. */
export function startDeviceRateLimiter(
  { clock, tasks }: Infrastructure,
  limit: RateLimit,
  refusalCode: RefusalCode,
): DeviceRateLimiter {
  const bucketsByDevice = new Map<string, TokenBucket>();
  tasks.repeat('delete-full-buckets', MINUTE_MS, () => deleteFullBuckets(bucketsByDevice, clock));

  return (connection, count = 1) => {
    const bucket = bucketsByDevice.get(connection.deviceId) ?? new TokenBucket(limit);
    bucketsByDevice.set(connection.deviceId, bucket);
    const isAdmitted = bucket.tryConsume(count, clock.now());
    if (!isAdmitted) connection.reportRefusal(refusalCode, { limit: limit.perSecond });
    return isAdmitted;
  };
}
