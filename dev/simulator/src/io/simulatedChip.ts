import type { Clock } from '@tinwire/device-runtime';
import type { Circuit } from './circuit';
import type { PinBank } from './pinBank';

/** The state that the simulated buses, inputs and media share. */
export interface SimulatedChip {
  clock: Clock;
  pins: PinBank;
  circuit: Circuit;
}
