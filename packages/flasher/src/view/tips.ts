import type en from '../../locales/en.json';
import type { FailureCode } from '../flashError';
import type { FlashJob } from '../setup/flashJob';
import { getCurrentStepName, type StepName } from './steps';

export type TipName = keyof typeof en.tips;

const TIPS_BY_STEP: Record<StepName, TipName[]> = {
  connect: ['dataCable', 'usbSupport', 'permission'],
  detect: ['holdBoot', 'removeWiring', 'supportedChips'],
  flash: ['stayConnected', 'flashAgain'],
  wifi: ['band', 'password', 'signInPage'],
  online: ['moveCloser', 'signInPage', 'power'],
  name: ['anyCharger'],
};

const TIPS_BY_FAILURE: Partial<Record<FailureCode, TipName[]>> = {
  'no-board': ['dataCable', 'usbSupport'],
  'permission-denied': ['permission'],
  'port-busy': ['closePrograms'],
  'bootloader-timeout': ['holdBoot', 'removeWiring'],
  'unsupported-chip': ['supportedChips'],
  'flash-unreadable': ['removeWiring', 'power'],
  'flash-too-small': ['supportedChips'],
  'write-failed': ['power', 'stayConnected'],
  disconnected: ['stayConnected', 'flashAgain'],
  'firmware-timeout': ['pressReset', 'otherSocket'],
  'online-timeout': ['moveCloser', 'signInPage'],
};

/** The remedies for a failed job's error, and otherwise for the usual failures of its step. */
export function listTipNames(job: FlashJob): TipName[] {
  return job.error ? (TIPS_BY_FAILURE[job.error] ?? []) : TIPS_BY_STEP[getCurrentStepName(job)];
}
