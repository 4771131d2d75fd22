import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { OnDurationLimiter } from './onDurationLimiter';

export function createRelay(
  options: DriverOptions<'relay'>,
  context: DriverContext,
): Driver<'relay'> {
  const toPinLevel = (isOn: boolean) => (isOn === options.inverted ? 0 : 1);
  const output = context.addResource(
    context.io.openDigitalOutput({
      pin: options.pin,
      initialLevel: toPinLevel(options.safe_state),
    }),
  );
  const limiter = new OnDurationLimiter(context, options, (level) =>
    output.write(toPinLevel(level === 1)),
  );
  return {
    methods: {
      set_state: (state) => limiter.setLevel(Number(state)),
      toggle_state: () => limiter.setLevel(1 - limiter.getRequestedLevel()),
      get_state: () => limiter.getLevel() === 1,
    },
    enterSafeState: () => limiter.setSafeLevel(Number(options.safe_state)),
  };
}

export function createOutput(
  options: DriverOptions<'output'>,
  context: DriverContext,
): Driver<'output'> {
  return createRelay({ ...options, max_on_duration: null, retry_after: null }, context);
}
