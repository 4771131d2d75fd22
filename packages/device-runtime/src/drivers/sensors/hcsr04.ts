import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { shareMeasurement } from './shareMeasurement';

const TRIGGER_US = 10;
/** The datasheet's measurement cycle, in which the previous burst decays. */
const CYCLE_MS = 60;
/** Without an echo, a module ends its pulse after 38 ms, and some clones after 200 ms. */
const PULSE_TIMEOUT_MS = 240;
const MICROSECONDS_PER_CENTIMETER = 58;
const MAX_DISTANCE_CM = 400;

export function createHcsr04(
  options: DriverOptions<'hcsr04'>,
  context: DriverContext,
): Driver<'hcsr04'> {
  const reader = context.addResource(
    context.io.openPulseReader({
      triggerPin: options.trigger,
      triggerLevel: 1,
      triggerUs: TRIGGER_US,
      inputPin: options.echo,
    }),
  );

  async function measureEchoUs(): Promise<number> {
    reader.trigger();
    for (let waitedMs = 0; waitedMs < PULSE_TIMEOUT_MS; waitedMs += CYCLE_MS) {
      await context.sleep(CYCLE_MS);
      const [echoUs] = reader.readPulses();
      if (echoUs !== undefined) return echoUs;
    }
    throw context.createFault('part-missing');
  }

  async function readDistance(): Promise<number | null> {
    const distanceCm = (await measureEchoUs()) / MICROSECONDS_PER_CENTIMETER;
    return distanceCm <= MAX_DISTANCE_CM ? distanceCm : null;
  }

  return { methods: { read_distance: shareMeasurement(context, readDistance, 0) } };
}
