import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from '../auth/tokens';
import { SECOND_MS } from '../runtime/clock';
import type { Database } from './database';

/** Keys are hashed, so the table holds no email, address or id. */
function hashKey(key: string): string {
  return hashToken(key).toString('base64url');
}

/** Allows `count` uses of each key in `windowMs`, counted across all instances. */
export class RateLimiter {
  private readonly limiter: RateLimiterPostgres;

  constructor(database: Database, name: string, limit: { count: number; windowMs: number }) {
    this.limiter = new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limit.count,
      duration: limit.windowMs / SECOND_MS,
    });
  }

  async consume(key: string): Promise<{ isAllowed: boolean; retryAfterMs: number }> {
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(hashKey(key));
    return { isAllowed: consumedPoints <= this.limiter.points, retryAfterMs: msBeforeNext };
  }

  async reset(key: string): Promise<void> {
    await this.limiter.delete(hashKey(key));
  }
}
