import { SECOND_MS } from './clock';

export interface RateLimit {
  perSecond: number;
  burst: number;
}

/** A rate limiter for one sender. It is synchronous and has no timer, so it suits every frame. */
export class TokenBucket {
  private tokenCount: number;
  private updatedAt = 0;

  constructor(private readonly limit: RateLimit) {
    this.tokenCount = limit.burst;
  }

  tryConsume(count: number, now: number): boolean {
    this.refill(now);
    if (count > this.tokenCount) return false;
    this.tokenCount -= count;
    return true;
  }

  isFull(now: number): boolean {
    this.refill(now);
    return this.tokenCount === this.limit.burst;
  }

  private refill(now: number): void {
    const refillCount = (Math.max(0, now - this.updatedAt) / SECOND_MS) * this.limit.perSecond;
    this.tokenCount = Math.min(this.limit.burst, this.tokenCount + refillCount);
    this.updatedAt = now;
  }
}
