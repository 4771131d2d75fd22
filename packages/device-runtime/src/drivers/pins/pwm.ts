import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

export function createPwm(options: DriverOptions<'pwm'>, context: DriverContext): Driver<'pwm'> {
  const toDuty = (percent: number) => (options.inverted ? 100 - percent : percent) / 100;
  const safeDuty = toDuty(options.safe_state ? 100 : 0);
  const output = context.addResource(
    context.io.openPwmOutput({
      pin: options.pin,
      frequencyHz: options.frequency,
      initialDuty: safeDuty,
    }),
  );
  return {
    methods: {
      set_level: (level) => output.write(toDuty(level)),
      turn_off: () => output.write(toDuty(0)),
    },
    enterSafeState: () => output.write(safeDuty),
  };
}
