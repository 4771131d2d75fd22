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

/** The period before (-1) or after (1). One that would pass `now` ends now instead. */
export function shiftPeriod(period: Period, direction: -1 | 1, now: number): Period {
  const { durationMs } = period;
  const endTs = (period.endTs ?? now) + direction * durationMs;
  // The clock has moved on since the step back that this step undoes.
  const reachesNow = direction === 1 && endTs > now - durationMs / 2;
  return { durationMs, endTs: reachesNow ? null : endTs };
}
