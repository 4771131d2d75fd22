import type { TFunction } from 'i18next';
import type { SetupSession } from './setupSession';
import type { InstallForm } from './useInstallForm';
import type { WifiForm } from './useWifiForm';

interface Action {
  label: string;
  run: () => void;
  isPrimary?: boolean;
  isBusy?: boolean;
}

interface Forms {
  installForm: InstallForm;
  wifiForm: WifiForm;
}

function listReviewActions(
  { job }: SetupSession,
  form: InstallForm,
  t: TFunction<'flash'>,
): Action[] {
  const install = { label: t('actions.install'), run: form.install, isPrimary: true };
  const skipInstall = { label: t('actions.skipInstall'), run: form.skipInstall };
  return job.knownDevice ? [install, skipInstall] : [install];
}

function listWifiActions(
  { setup, job }: SetupSession,
  form: WifiForm,
  t: TFunction<'flash'>,
): Action[] {
  if (form.hasSelection) {
    const idleLabel = t(job.wifiError ? 'actions.retry' : 'wifi.join');
    const label = job.phase === 'joining' ? t('wifi.joining') : idleLabel;
    return [
      {
        label,
        run: form.submitCredentials,
        isPrimary: true,
        isBusy: job.phase !== 'choosingNetwork',
      },
    ];
  }
  if (job.phase === 'scanning') return [];
  const keepNetwork = {
    label: t('wifi.keep'),
    run: () => void setup.keepNetwork(),
    isPrimary: true,
  };
  const scanAgain = { label: t('wifi.scanAgain'), run: () => void setup.scanNetworks() };
  const canKeepNetwork = setup.options.mode !== 'wifi' && job.knownDevice?.connectedAt;
  return canKeepNetwork ? [keepNetwork, scanAgain] : [scanAgain];
}

/** The buttons of the job's current phase, the main one first. */
export function listActions(session: SetupSession, forms: Forms, t: TFunction<'flash'>): Action[] {
  const { setup, job } = session;
  const connect = { run: () => void setup.connect(), isPrimary: true };
  if (job.state === 'failed') return [{ ...connect, label: t('actions.retry') }];
  switch (job.phase) {
    case 'idle':
      return [{ ...connect, label: t('actions.connect') }];
    case 'reviewing':
      return listReviewActions(session, forms.installForm, t);
    case 'scanning':
    case 'choosingNetwork':
    case 'joining':
      return listWifiActions(session, forms.wifiForm, t);
    default:
      return [];
  }
}
