import type { Clock, Io, PinLevel } from '@tinwire/device-runtime';
import type { PeripheralConfig } from '@tinwire/language/board';
import { createBuses } from './buses';
import { Circuit } from './circuit';
import { createMedia } from './media';
import type { Part } from './parts/part';
import { PinBank, type PinListener, type PwmSignal } from './pinBank';
import { type Quantity, Readings } from './readings';
import { createSignalInputs } from './signalInputs';

interface SimulatedIoOptions {
  clock: Clock;
  /** Called when an output pin is first driven, and whenever its level changes. */
  onPinChange?: PinListener;
}

/** `name` is a peripheral's name in the script. What a test sets outlasts deploys and power cuts. */
export interface SimulatedIo extends Io {
  /** Connects a simulated part for each declaration of a config block. */
  wireScript(peripherals: readonly PeripheralConfig[]): void;
  /** Connects a custom part, which replaces the script's part of the same name. */
  attachPart(name: string, part: Part): void;
  setConnected(name: string, isConnected: boolean): void;
  /** Fixes what a sensor measures, which otherwise drifts with the time. */
  setReading(name: string, quantity: Quantity, value: number): void;
  /** Drives an input pin from outside. A pressed button is level 0. */
  setInputLevel(pin: number, level: PinLevel): void;
  /** Null while the board does not drive the pin. A PWM pin is 1 at any duty above zero. */
  getPinLevel(pin: number): PinLevel | null;
  getPwmSignal(pin: number): PwmSignal | null;
  /** Releases every pin and bus without a callback, as a power cut does. */
  reset(): void;
}

/** Pins and buses with parts that answer at bus level. It uses no Node API, so it runs on XS too. */
export function createSimulatedIo({ clock, onPinChange }: SimulatedIoOptions): SimulatedIo {
  const pins = new PinBank(onPinChange);
  const readings = new Readings(clock);
  const circuit = new Circuit(clock, readings);
  const chip = { clock, pins, circuit };
  return {
    ...createBuses(chip),
    ...createSignalInputs(chip),
    ...createMedia(chip),
    openDigitalOutput: (options) => pins.openDigitalOutput(options),
    openPwmOutput: (options) => pins.openPwmOutput(options),
    wireScript: (peripherals) => circuit.wireScript(peripherals),
    attachPart: (name, part) => circuit.attachPart(name, part),
    setConnected: (name, isConnected) => circuit.setConnected(name, isConnected),
    setReading: (name, quantity, value) => readings.setValue(name, quantity, value),
    setInputLevel: (pin, level) => pins.setInputLevel(pin, level),
    getPinLevel: (pin) => pins.getOutputLevel(pin),
    getPwmSignal: (pin) => pins.getOutput(pin),
    reset: () => pins.reset(),
  };
}
