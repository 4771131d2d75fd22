import type { RefusalCode } from '@tinwire/protocol';
import type { Clock } from '../runtime/clock';
import { TokenBucket, type RateLimit } from '../runtime/tokenBucket';
import type { DeviceConnection } from './deviceConnection';

/** Limits one type of frame on each connection. */
export class ConnectionRateLimiter {
  private readonly buckets = new WeakMap<DeviceConnection, TokenBucket>();

  constructor(
    private readonly clock: Clock,
    private readonly limit: RateLimit,
    private readonly refusalCode: RefusalCode,
  ) {}

  /** Returns false, and reports the refusal to the board's terminal, past the limit. */
  admitFrame(connection: DeviceConnection): boolean {
    const bucket = this.buckets.get(connection) ?? new TokenBucket(this.limit);
    this.buckets.set(connection, bucket);
    const isAdmitted = bucket.tryConsume(1, this.clock.now());
    if (!isAdmitted) connection.reportRefusal(this.refusalCode, { limit: this.limit.perSecond });
    return isAdmitted;
  }
}
