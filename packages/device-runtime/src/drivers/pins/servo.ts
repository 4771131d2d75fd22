import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

const FREQUENCY_HZ = 50;
const PERIOD_US = 1_000_000 / FREQUENCY_HZ;
const MAX_ANGLE = 180;

export function createServo(
  options: DriverOptions<'servo'>,
  context: DriverContext,
): Driver<'servo'> {
  const pulseRangeUs = options.max_pulse - options.min_pulse;
  const toDuty = (angle: number) =>
    (options.min_pulse + (pulseRangeUs * angle) / MAX_ANGLE) / PERIOD_US;
  // Without pulses a servo stops holding its position.
  const safeDuty = options.safe_state === null ? 0 : toDuty(options.safe_state);
  const output = context.addResource(
    context.io.openPwmOutput({
      pin: options.pin,
      frequencyHz: FREQUENCY_HZ,
      initialDuty: safeDuty,
    }),
  );
  return {
    methods: {
      set_angle: (angle) => output.write(toDuty(angle)),
      turn_off: () => output.write(0),
    },
    enterSafeState: () => output.write(safeDuty),
  };
}
