import { DeferredCall } from '../../hardware/deferredCall';
import type { Clock, KeyValueStore } from '../../hardware/system';
import { TokenBucket } from '../tokenBucket';

/** Bytes that one key may write. Four keys at this rate take 10 years to wear out 128 KB of NVS. */
const WRITE_BUDGET = { capacity: 16 * 1024, tokensPerSecond: 10 };
/** NVS writes a 32-byte index entry and a 32-byte header with each value. */
const WRITE_OVERHEAD_BYTES = 64;
const RETRY_DELAY_MS = 1_000;

/**
 * A store for values that a script may change at any rate. An occasional change is written at once.
 * A key that exceeds its budget keeps its newest value in memory until the budget allows a write.
 */
export class WearLimitedStore implements KeyValueStore {
  private readonly unwrittenValues = new Map<string, string>();
  private readonly budgets = new Map<string, TokenBucket>();
  private readonly deferredWrite: DeferredCall;

  constructor(
    private readonly store: KeyValueStore,
    private readonly clock: Clock,
  ) {
    this.deferredWrite = new DeferredCall(clock, () => this.writeWithinBudget());
  }

  get(key: string): string | null {
    return this.unwrittenValues.get(key) ?? this.store.get(key);
  }

  set(key: string, value: string): void {
    this.unwrittenValues.set(key, value);
    this.writeWithinBudget();
  }

  remove(key: string): void {
    this.unwrittenValues.delete(key);
    this.store.remove(key);
  }

  /** Writes everything, whatever the budget. */
  flush(): void {
    for (const [key, value] of this.unwrittenValues) this.writeValue(key, value);
  }

  private writeWithinBudget(): void {
    for (const [key, value] of this.unwrittenValues) {
      const budget = this.budgets.get(key) ?? new TokenBucket(this.clock, WRITE_BUDGET);
      this.budgets.set(key, budget);
      if (budget.takeTokens(value.length + WRITE_OVERHEAD_BYTES)) this.writeValue(key, value);
      else this.deferredWrite.schedule(RETRY_DELAY_MS);
    }
  }

  private writeValue(key: string, value: string): void {
    this.store.set(key, value);
    this.unwrittenValues.delete(key);
  }
}
