import type { SetupMode } from '@tinwire/flasher';
import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import { playHaptic } from '../../lib/haptics';
import { showToast } from '../ui';

/** Leads to Devices once the board is online. The guide stays open, to ask for a name. */
export function useSetupCompletion(mode: SetupMode, onlineDevice: Device | null): void {
  const name = onlineDevice?.name;
  useEffect(() => {
    if (name === undefined) {
      return;
    }
    playHaptic('success');
    if (mode !== 'guide') {
      showToast(t('headlines.done.title', { ns: 'flash', name }));
      router.dismissTo('/devices');
    }
  }, [mode, name]);
}
