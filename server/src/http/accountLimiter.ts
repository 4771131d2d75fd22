import { RateLimiterMemory } from 'rate-limiter-flexible';
import { SECOND_MS } from '../runtime/clock';
import { ApiError } from './apiError';

/** Limits the work that each account may ask of this instance. */
export class AccountLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(
    limit: { count: number; windowMs: number },
    private readonly unit: string,
  ) {
    this.limiter = new RateLimiterMemory({
      points: limit.count,
      duration: limit.windowMs / SECOND_MS,
    });
  }

  /** Throws `rate-limited` past the limit. */
  async consume(userId: string, count = 1): Promise<void> {
    const { points, duration } = this.limiter;
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(userId, count);
    if (consumedPoints <= points) return;
    const message = `An account may use ${points} ${this.unit} in ${duration} s`;
    throw new ApiError('rate-limited', message, msBeforeNext);
  }
}
