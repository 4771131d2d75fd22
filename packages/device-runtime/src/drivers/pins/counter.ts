import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

/** A shorter period would turn a single pulse into a large error. */
const MIN_FREQUENCY_PERIOD_MS = 250;

export function createCounter(
  options: DriverOptions<'counter'>,
  context: DriverContext,
): Driver<'counter'> {
  const counter = context.addResource(
    context.io.openPulseCounter({
      pin: options.pin,
      pull: options.pull,
      debounceUs: options.debounce * 1000,
    }),
  );
  let totalCount = 0;
  let countAtReset = 0;
  let countAtPeriodStart = 0;
  let periodStartMs = context.getUptimeMs();
  let frequencyHz: number | null = null;

  function readTotalCount(): number {
    totalCount += counter.takeCount();
    return totalCount;
  }

  function readFrequency(): number | null {
    const periodMs = context.getUptimeMs() - periodStartMs;
    if (periodMs >= MIN_FREQUENCY_PERIOD_MS) {
      frequencyHz = ((readTotalCount() - countAtPeriodStart) * 1000) / periodMs;
      countAtPeriodStart = totalCount;
      periodStartMs += periodMs;
    }
    return frequencyHz;
  }

  return {
    methods: {
      read_count: () => readTotalCount() - countAtReset,
      read_frequency: readFrequency,
      reset_count: () => {
        countAtReset = readTotalCount();
      },
    },
  };
}
