import type { Device, FirmwareBuild } from '@tinwire/protocol';
import type { DetectedBoard, WifiNetwork } from '../flasher';
import type { FailureCode, WifiErrorCode } from '../flashError';

export type FlashJobState = 'detecting' | 'flashing' | 'provisioning' | 'done' | 'failed';

/** The phases of a job in their order, each with the state to which it belongs. */
export const STATES_BY_PHASE = {
  idle: 'detecting',
  connecting: 'detecting',
  detecting: 'detecting',
  reviewing: 'detecting',
  downloading: 'flashing',
  writing: 'flashing',
  restarting: 'provisioning',
  scanning: 'provisioning',
  choosingNetwork: 'provisioning',
  joining: 'provisioning',
  waiting: 'provisioning',
  done: 'done',
} satisfies Record<string, FlashJobState>;

export type Phase = keyof typeof STATES_BY_PHASE;

export interface FlashJob {
  state: FlashJobState;
  /** A failed job keeps the phase in which it failed. */
  phase: Phase;
  error: FailureCode | null;
  board: DetectedBoard | null;
  build: FirmwareBuild | null;
  /** The record that had the board's MAC at the time of detection. */
  knownDevice: Device | null;
  /** The record under which this job registered the board. */
  device: Device | null;
  /** From 0 to 100. */
  progress: number;
  remainingSeconds: number | null;
  networks: WifiNetwork[];
  joinedSsid: Uint8Array | null;
  /** Does not fail the job: the user corrects the credentials and joins again. */
  wifiError: WifiErrorCode | null;
}

export const INITIAL_JOB: FlashJob = {
  state: 'detecting',
  phase: 'idle',
  error: null,
  board: null,
  build: null,
  knownDevice: null,
  device: null,
  progress: 0,
  remainingSeconds: null,
  networks: [],
  joinedSsid: null,
  wifiError: null,
};
