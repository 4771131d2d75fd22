import type {
  DigitalInput,
  DigitalInputOptions,
  DigitalOutput,
  DigitalOutputOptions,
  PinLevel,
  PwmOutput,
  PwmOutputOptions,
} from '@tinwire/device-runtime';

export interface PwmSignal {
  duty: number;
  frequencyHz: number;
}

export interface PinClaim {
  /** False after `close` or a power cut. */
  isOpen: () => boolean;
  close: () => void;
}

export type PinListener = (pin: number, level: PinLevel) => void;

/** The GPIO pins: their claims, their output signals and the levels that a test applies. */
export class PinBank {
  private claimedPins = new Set<number>();
  private readonly outputs = new Map<number, PwmSignal>();
  private readonly inputLevels = new Map<number, PinLevel>();
  private readonly inputListeners = new Map<number, () => void>();

  constructor(private readonly onPinChange?: PinListener) {}

  claimPins(optionalPins: (number | null)[]): PinClaim {
    const { claimedPins } = this;
    const pins = optionalPins.filter((pin) => pin !== null);
    const usedPin = pins.find((pin) => claimedPins.has(pin));
    if (usedPin !== undefined) throw new Error(`pin ${usedPin} is in use`);
    pins.forEach((pin) => claimedPins.add(pin));
    let isClosed = false;
    return {
      isOpen: () => !isClosed && claimedPins === this.claimedPins,
      close: () => {
        isClosed = true;
        pins.forEach((pin) => claimedPins.delete(pin));
      },
    };
  }

  reset(): void {
    this.claimedPins = new Set();
    this.outputs.clear();
  }

  getOutput(pin: number): PwmSignal | null {
    return this.outputs.get(pin) ?? null;
  }

  getOutputLevel(pin: number): PinLevel | null {
    const output = this.outputs.get(pin);
    return output ? toLevel(output) : null;
  }

  setInputLevel(pin: number, level: PinLevel): void {
    this.inputLevels.set(pin, level);
    this.inputListeners.get(pin)?.();
  }

  openDigitalOutput({ pin, initialLevel }: DigitalOutputOptions): DigitalOutput {
    return this.openPwmOutput({ pin, frequencyHz: 0, initialDuty: initialLevel });
  }

  openDigitalInput({ pin, onChange }: DigitalInputOptions, idleLevel: PinLevel): DigitalInput {
    const { isOpen, close } = this.claimPins([pin]);
    this.inputListeners.set(pin, () => {
      if (isOpen()) onChange();
    });
    return { read: () => this.inputLevels.get(pin) ?? idleLevel, close };
  }

  openPwmOutput({ pin, frequencyHz, initialDuty }: PwmOutputOptions): PwmOutput {
    const claim = this.claimPins([pin]);
    let signal = { duty: initialDuty, frequencyHz };
    const updateSignal = (change: Partial<PwmSignal>) => {
      signal = { ...signal, ...change };
      if (claim.isOpen()) this.drivePin(pin, signal);
    };
    this.drivePin(pin, signal);
    return {
      write: (duty) => updateSignal({ duty }),
      setFrequency: (newFrequencyHz) => updateSignal({ frequencyHz: newFrequencyHz }),
      close: claim.close,
    };
  }

  private drivePin(pin: number, signal: PwmSignal): void {
    const previousLevel = this.getOutputLevel(pin);
    this.outputs.set(pin, signal);
    if (toLevel(signal) !== previousLevel) this.onPinChange?.(pin, toLevel(signal));
  }
}

function toLevel({ duty }: PwmSignal): PinLevel {
  return duty > 0 ? 1 : 0;
}
