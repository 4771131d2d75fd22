import { findPeripheral, type Program } from '@tinwire/language/board';
import { DriverFault } from '../drivers/driverFault';
import { openPeripheral } from '../drivers/peripheral';
import type { ScriptHardware } from './types';

/** Drives the pins of a script that is not running to their safe states, since a reset floats them. */
export function applySafeStates({ peripherals }: Program, hardware: ScriptHardware): void {
  const { io, clock, files, encoding } = hardware;
  const host = { io, clock, files, encoding, onEvent: () => {} };
  for (const config of peripherals.filter(({ type }) => findPeripheral(type)?.topic === 'pins')) {
    try {
      openPeripheral(config, host).close();
    } catch (error) {
      // The script reports an unavailable pin when it starts. The other pins must still be driven.
      if (!(error instanceof DriverFault)) throw error;
    }
  }
}
