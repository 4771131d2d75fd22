import type { Timer } from '../../hardware/system';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

const LONG_PRESS_MS = 1000;

/** Returns a function that gives the last state that lasted for `options.debounce`. */
function openDebouncedInput(
  options: DriverOptions<'input'>,
  context: DriverContext,
  onStateChange: (state: boolean) => void,
): () => boolean {
  let debounceTimer: Timer | undefined;
  const input = context.addResource(
    context.io.openDigitalInput({
      pin: options.pin,
      pull: options.pull,
      onChange: () => {
        debounceTimer?.cancel();
        debounceTimer = context.setTimeout(updateState, options.debounce);
      },
    }),
  );
  const readPin = () => (input.read() === 1) !== options.inverted;
  let state = readPin();

  function updateState(): void {
    if (readPin() === state) return;
    state = !state;
    onStateChange(state);
  }

  return () => state;
}

export function createInput(
  options: DriverOptions<'input'>,
  context: DriverContext,
): Driver<'input'> {
  const getState = openDebouncedInput(options, context, (state) =>
    context.emitEvent(state ? 'activate' : 'deactivate'),
  );
  return { methods: { read_state: getState } };
}

export function createButton(
  options: DriverOptions<'button'>,
  context: DriverContext,
): Driver<'button'> {
  // A button connects its pin to ground; an inverted one connects it to 3.3 V.
  const pull = options.inverted ? 'down' : 'up';
  let longPressTimer: Timer | undefined;

  function emitEvents(isPressed: boolean): void {
    longPressTimer?.cancel();
    if (isPressed) {
      longPressTimer = context.setTimeout(() => context.emitEvent('long_press'), LONG_PRESS_MS);
    }
    context.emitEvent(isPressed ? 'press' : 'release');
  }

  const getState = openDebouncedInput(
    { ...options, pull, inverted: pull === 'up' },
    context,
    emitEvents,
  );
  return { methods: { read_state: getState } };
}
