import type { Clock } from '../hardware/system';

interface TokenBucketOptions {
  capacity: number;
  tokensPerSecond: number;
}

export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly options: TokenBucketOptions,
  ) {
    this.tokenCount = options.capacity;
  }

  /** Returns false, and takes nothing, when fewer than `count` tokens are available. */
  takeTokens(count: number): boolean {
    const nowMs = this.clock.getUptimeMs();
    const refillCount = ((nowMs - this.refilledAtMs) * this.options.tokensPerSecond) / 1_000;
    this.tokenCount = Math.min(this.options.capacity, this.tokenCount + refillCount);
    this.refilledAtMs = nowMs;
    if (this.tokenCount < count) return false;
    this.tokenCount -= count;
    return true;
  }
}
