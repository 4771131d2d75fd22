import type { Io } from '@tinwire/device-runtime';
import type { SimulatedChip } from './simulatedChip';

type SignalInputs = Pick<
  Io,
  'openDigitalInput' | 'openAnalogInput' | 'openPulseCounter' | 'openPulseReader'
>;

export function createSignalInputs({ clock, pins, circuit }: SimulatedChip): SignalInputs {
  return {
    openDigitalInput(options) {
      const [part] = circuit.findParts('digital', options.pin);
      return pins.openDigitalInput(options, part?.idleLevel ?? (options.pull === 'up' ? 1 : 0));
    },

    openAnalogInput: ({ pin }) => ({
      close: pins.claimPins([pin]).close,
      readVoltage: () => circuit.findParts('analog', pin)[0]?.getVoltage() ?? 0,
    }),

    openPulseCounter({ pin }) {
      let previousMs = clock.getUptimeMs();
      let pendingCount = 0;
      return {
        close: pins.claimPins([pin]).close,
        takeCount() {
          const frequencyHz = circuit.findParts('counter', pin)[0]?.getFrequencyHz() ?? 0;
          const count = pendingCount + (frequencyHz * (clock.getUptimeMs() - previousMs)) / 1000;
          previousMs = clock.getUptimeMs();
          pendingCount = count % 1;
          return Math.floor(count);
        },
      };
    },

    openPulseReader({ triggerPin, inputPin }) {
      let pulses: number[] = [];
      return {
        close: pins.claimPins([triggerPin, inputPin]).close,
        trigger() {
          pulses = circuit.findParts('pulses', inputPin)[0]?.emitPulses() ?? [];
        },
        readPulses: () => new Uint16Array(pulses),
      };
    },
  };
}
