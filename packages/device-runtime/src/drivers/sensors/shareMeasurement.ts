import type { DriverContext } from '../driverContext';

/** Long enough for the consecutive reads of one handler to share a conversion. */
const DEFAULT_MAX_AGE_MS = 50;

/**
 * Wraps `measure` so that tasks never interleave their commands to one sensor: a caller joins the
 * measurement in progress, or reuses a result younger than `maxAgeMs`. A failure is never reused.
 */
export function shareMeasurement<Result>(
  context: DriverContext,
  measure: () => Promise<Result>,
  maxAgeMs = DEFAULT_MAX_AGE_MS,
): () => Promise<Result> {
  let measurement: Promise<Result> | undefined;
  let expiresAtMs = 0;

  return () => {
    if (measurement && context.getUptimeMs() < expiresAtMs) return measurement;
    expiresAtMs = Infinity;
    measurement = measure();
    measurement.then(
      () => (expiresAtMs = context.getUptimeMs() + maxAgeMs),
      () => (expiresAtMs = 0),
    );
    return measurement;
  };
}
