import type { BoardSetup } from '../setup/boardSetup';
import type { FlashJob } from '../setup/flashJob';

/** A set-up together with the state of its job in the current render. */
export interface SetupSession {
  setup: BoardSetup;
  job: FlashJob;
}
