import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { OnDurationLimiter } from './onDurationLimiter';

export function createMotor(
  options: DriverOptions<'motor'>,
  context: DriverContext,
): Driver<'motor'> {
  const openBridgeInput = (pin: number) =>
    context.addResource(
      context.io.openPwmOutput({ pin, frequencyHz: options.frequency, initialDuty: 0 }),
    );
  const forward = openBridgeInput(options.in1);
  const reverse = openBridgeInput(options.in2);

  // The idle input goes low first, so that a reversal never drives both.
  const limiter = new OnDurationLimiter(context, options, (speed) => {
    const [active, idle] = speed > 0 ? [forward, reverse] : [reverse, forward];
    idle.write(0);
    active.write(Math.abs(speed) / 100);
  });

  return {
    methods: {
      set_speed: (speed) => limiter.setLevel(speed),
      turn_off: () => limiter.setLevel(0),
    },
    enterSafeState: () => limiter.setSafeLevel(0),
  };
}
