import type {
  AnalogInput,
  DigitalInput,
  DigitalInputOptions,
  DigitalOutput,
  DigitalOutputOptions,
  PulseCounter,
  PulseCounterOptions,
  PulseReader,
  PulseReaderOptions,
} from '@tinwire/device-runtime';
import Digital from 'embedded:io/digital';
import { gpio, pulseRecorder } from '../bindings';

const INPUT_MODES = { up: Digital.InputPullUp, down: Digital.InputPullDown, none: Digital.Input };

/** For pins that hold no resource. An output thereby keeps its level. */
function keepPin(): void {}

export function openDigitalOutput({ pin, initialLevel }: DigitalOutputOptions): DigitalOutput {
  gpio.drivePin(pin, initialLevel);
  return { write: (level) => gpio.writePin(pin, level), close: keepPin };
}

export function openDigitalInput({ pin, pull, onChange }: DigitalInputOptions): DigitalInput {
  const edge = Digital.Rising | Digital.Falling;
  const input = new Digital({ pin, mode: INPUT_MODES[pull], edge, onReadable: onChange });
  return { read: () => gpio.readPin(pin), close: () => input.close() };
}

export function openAnalogInput({ pin }: { pin: number }): AnalogInput {
  // A reading also switches the pin to analog, in case the previous script drove it.
  gpio.readMillivolts(pin);
  return { readVoltage: () => gpio.readMillivolts(pin) / 1000, close: keepPin };
}

export function openPulseCounter({ pin, pull, debounceUs }: PulseCounterOptions): PulseCounter {
  const recorder = pulseRecorder.open(pin, pull, debounceUs);
  return {
    takeCount: () => pulseRecorder.takeCount(recorder),
    close: () => pulseRecorder.close(recorder),
  };
}

export function openPulseReader(options: PulseReaderOptions): PulseReader {
  const { triggerPin, triggerLevel, triggerUs, inputPin } = options;
  const isPinShared = triggerPin === inputPin;
  const recorder = pulseRecorder.open(inputPin, isPinShared ? 'up' : 'none', 0);
  if (isPinShared) pulseRecorder.enableOpenDrain(recorder);
  else gpio.drivePin(triggerPin, triggerLevel === 1 ? 0 : 1);
  return {
    trigger: () => pulseRecorder.sendTrigger(recorder, triggerPin, triggerLevel, triggerUs),
    readPulses: () => new Uint16Array(pulseRecorder.getWidths(recorder)),
    close() {
      pulseRecorder.close(recorder);
      gpio.floatPin(inputPin);
    },
  };
}
