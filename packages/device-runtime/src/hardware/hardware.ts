import type { Io } from './io';
import type { System } from './system';

/** All that the runtime sees of a board. The firmware and the simulator each provide one. */
export interface Hardware extends System {
  io: Io;
}
