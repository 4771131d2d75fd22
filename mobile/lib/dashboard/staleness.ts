import { DEFAULT_STALE_AFTER_MS, type Variable } from '@tinwire/protocol';
import { useClock } from '../clock';
import type { Reading } from '../stores/readings';

/** True once `reading` is older than the variable's `stale_after`, or than 60 s without one. */
export function useIsStale(variable: Variable, reading: Reading | null): boolean {
  const staleAfterMs = variable.staleAfterMs ?? DEFAULT_STALE_AFTER_MS;
  return useClock((now) => reading !== null && now - reading.ts > staleAfterMs);
}
