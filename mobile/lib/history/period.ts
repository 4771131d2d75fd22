export interface TimeRange {
  startTs: number;
  endTs: number;
}

export interface Period {
  durationMs: number;
  /** Null for a period that ends now and moves with the clock. */
  endTs: number | null;
}

export function resolvePeriod(period: Period, now: number): TimeRange {
  const endTs = period.endTs ?? now;
  return { startTs: endTs - period.durationMs, endTs };
}
