import { useClock } from '../clock';
import { useFormatters } from './useFormatters';

/** "just now" or "8 s ago", kept current. Empty without a timestamp. */
export function useAge(ts: number | null): string {
  const { formatAge } = useFormatters();
  return useClock((now) => (ts === null ? '' : formatAge(now - ts)));
}
