import type { System } from '../../hardware/system';
import type { WallClock } from '../wallClock';
import { AlertOutbox } from './alertOutbox';
import { Telemetry } from './telemetry';
import { Terminal } from './terminal';

/** The senders of the board's output. Each accepts output at any time, online or not. */
export interface Reporters {
  terminal: Terminal;
  telemetry: Telemetry;
  alerts: AlertOutbox;
}

export function createReporters(system: System, wallClock: WallClock): Reporters {
  const terminal = new Terminal(system.clock, wallClock);
  return {
    terminal,
    telemetry: new Telemetry(system, wallClock, terminal),
    alerts: new AlertOutbox(system, wallClock, terminal),
  };
}
