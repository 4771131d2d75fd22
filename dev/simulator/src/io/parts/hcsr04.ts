import type { ReadQuantity } from '../readings';
import type { Part } from './part';

const MICROSECONDS_PER_CENTIMETER = 58;
const NO_ECHO_US = 38_000;

export function createHcsr04(pin: number, readQuantity: ReadQuantity): Part<'pulses'> {
  const getEchoUs = () => Math.round(readQuantity('distance') * MICROSECONDS_PER_CENTIMETER);
  return { kind: 'pulses', pin, emitPulses: () => [Math.min(NO_ECHO_US, getEchoUs())] };
}
