import { CHIP_NAMES } from '@tinwire/protocol';
import type { TFunction } from 'i18next';
import type { SetupMode } from '../setup/boardSetup';
import type { FlashJob } from '../setup/flashJob';
import type { SceneName } from './illustration';
import { describeSteps } from './steps';
import { listTipNames } from './tips';

interface DescriptionOptions {
  mode: SetupMode;
  t: TFunction<'flash'>;
  context?: 'browser';
}

/** Selects the content below the headline. */
function getPanel(job: FlashJob) {
  const { state, phase } = job;
  if (state === 'failed') return listTipNames(job).length > 0 ? 'remedies' : 'steps';
  if (phase === 'reviewing') return 'review';
  const isWifiPhase = phase === 'scanning' || phase === 'choosingNetwork' || phase === 'joining';
  return isWifiPhase ? 'wifi' : 'steps';
}

function getScene({ state, phase, error }: FlashJob): SceneName {
  if (phase === 'idle' || error === 'no-board' || error === 'disconnected') return 'unplugged';
  if (error === 'bootloader-timeout') return 'bootButton';
  if (error) return 'failed';
  if (state === 'done') return 'online';
  return state === 'provisioning' ? 'wifi' : 'plugged';
}

function getHeadlineKey({ phase, error, knownDevice }: FlashJob, mode: SetupMode) {
  if (error) return `errors.${error}` as const;
  if (phase === 'reviewing' && knownDevice?.connectedAt) return 'headlines.reviewingKnown';
  if (phase === 'reviewing' && knownDevice) return 'headlines.reviewingUnfinished';
  if (phase === 'done' && mode === 'guide') return 'headlines.naming';
  if (phase === 'downloading') return 'headlines.writing';
  if (phase === 'scanning' || phase === 'joining') return 'headlines.choosingNetwork';
  return `headlines.${phase}` as const;
}

function listFacts({ board, build }: FlashJob, t: TFunction<'flash'>) {
  if (!board || !build) return [];
  return [
    { label: t('facts.chip'), value: CHIP_NAMES[board.chip] },
    { label: t('facts.flash'), value: t('facts.megabytes', { amount: board.flashMb }) },
    { label: t('facts.psram'), value: t('facts.megabytes', { amount: board.psramMb }) },
  ];
}

/** Everything that the phone and the browser both show of a job. */
export function describeJob(job: FlashJob, { mode, t, context }: DescriptionOptions) {
  const { build } = job;
  const headlineKey = getHeadlineKey(job, mode);
  const steps = describeSteps(job, mode, t);
  return {
    panel: getPanel(job),
    scene: getScene(job),
    title: t(`${headlineKey}.title`, { context, name: job.device?.name }),
    message: t(`${headlineKey}.message`, { context }),
    steps,
    stepNumber: steps.find(({ status }) => status !== 'done')?.number ?? steps.length,
    facts: listFacts(job, t),
    firmware: build && {
      title: t('facts.firmware', { version: build.version }),
      subtitle: t('facts.build', { build: t(`builds.${build.name}`) }),
    },
    tips: listTipNames(job).map((name) => ({
      name,
      title: t(`tips.${name}.title`, { context }),
      message: t(`tips.${name}.message`, { context }),
    })),
  } as const;
}
