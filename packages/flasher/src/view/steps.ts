import { CHIP_NAMES } from '@tinwire/protocol';
import type { TFunction } from 'i18next';
import type { SetupMode } from '../setup/boardSetup';
import type { FlashJob, Phase } from '../setup/flashJob';
import { decodeUtf8 } from '../utf8';

const STEP_NAMES = ['connect', 'detect', 'flash', 'wifi', 'online', 'name'] as const;
export type StepName = (typeof STEP_NAMES)[number];

const STEPS_BY_PHASE: Record<Exclude<Phase, 'restarting'>, StepName> = {
  idle: 'connect',
  connecting: 'connect',
  detecting: 'detect',
  reviewing: 'flash',
  downloading: 'flash',
  writing: 'flash',
  scanning: 'wifi',
  choosingNetwork: 'wifi',
  joining: 'wifi',
  waiting: 'online',
  done: 'name',
};

export interface Step {
  number: number;
  status: 'pending' | 'active' | 'done' | 'failed';
  title: string;
  detail?: string;
  /** From 0 to 100, while the step shows a progress bar. */
  progress?: number;
  /** True while the step works without a measurable progress. */
  isBusy?: boolean;
}

/** The restart ends the flash step, or the detection of a board that needs no build. */
export function getCurrentStepName({ phase, build }: FlashJob): StepName {
  if (phase === 'restarting') return build ? 'flash' : 'detect';
  return STEPS_BY_PHASE[phase];
}

/** A Wi-Fi change gains the flash step when the board turns out to have no firmware. */
function listStepNames(job: FlashJob, mode: SetupMode): StepName[] {
  return STEP_NAMES.filter((name) => {
    if (name === 'name') return mode === 'guide';
    return name !== 'flash' || mode !== 'wifi' || job.build !== null;
  });
}

function getStatus(name: StepName, job: FlashJob): Step['status'] {
  const currentName = getCurrentStepName(job);
  if (name === currentName) return job.state === 'failed' ? 'failed' : 'active';
  return STEP_NAMES.indexOf(name) < STEP_NAMES.indexOf(currentName) ? 'done' : 'pending';
}

function describeActivity(job: FlashJob, t: TFunction<'flash'>): string | undefined {
  const { phase, progress, remainingSeconds } = job;
  const remainingTime = remainingSeconds
    ? [t('details.remaining', { seconds: remainingSeconds })]
    : [];
  switch (phase) {
    case 'connecting':
    case 'detecting':
    case 'downloading':
    case 'restarting':
      return t(`details.${phase}`);
    case 'writing':
      return [
        t('details.writing', { version: job.build?.version, progress }),
        ...remainingTime,
      ].join(' · ');
    case 'waiting':
      return [t('details.waiting'), ...remainingTime].join(' · ');
  }
}

function describeResult(name: StepName, job: FlashJob, t: TFunction<'flash'>): string | undefined {
  const { board, build, progress, joinedSsid } = job;
  switch (name) {
    case 'connect':
      return t('details.connected');
    case 'detect':
      return board ? t('details.detected', { ...board, chip: CHIP_NAMES[board.chip] }) : undefined;
    case 'flash':
      return progress > 0
        ? t('details.written', { version: build?.version })
        : t('details.skipped');
    case 'wifi':
      return joinedSsid ? decodeUtf8(joinedSsid) : t('details.networkKept');
    case 'online':
      return t('details.online');
  }
}

export function describeSteps(job: FlashJob, mode: SetupMode, t: TFunction<'flash'>): Step[] {
  return listStepNames(job, mode).map((name, index) => {
    const status = getStatus(name, job);
    const details = {
      pending: undefined,
      active: describeActivity(job, t),
      done: describeResult(name, job, t),
      failed: t('status.failed'),
    };
    const progress = status === 'active' && job.state === 'flashing' ? job.progress : undefined;
    const isBusy = status === 'active' && details.active !== undefined && progress === undefined;
    return {
      number: index + 1,
      status,
      title: t(`steps.${name}`),
      detail: details[status],
      progress,
      isBusy,
    };
  });
}
