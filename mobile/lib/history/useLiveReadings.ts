import { useState } from 'react';
import { useSocketEvent } from '../socket/useSocketEvent';
import type { Reading, VariableAddress } from '../stores/readings';

/** Collects the readings that arrive between the fetches of a query that repeats at an interval. */
export function useLiveReadings(variable: VariableAddress, refetchIntervalMs: number): Reading[] {
  const [readings, setReadings] = useState<Reading[]>([]);
  useSocketEvent('variable', ({ deviceId, key, value, ts }) => {
    if (deviceId !== variable.deviceId || key !== variable.key) return;
    const oldestTs = ts - 2 * refetchIntervalMs;
    setReadings((previous) => [...previous.filter((other) => other.ts > oldestTs), { value, ts }]);
  });
  return readings;
}
