import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BoardSetup, type BoardSetupOptions } from '../setup/boardSetup';
import { listActions } from './actions';
import { describeJob } from './describeJob';
import { useInstallForm } from './useInstallForm';
import { useWifiForm } from './useWifiForm';

export type SetupView = ReturnType<typeof useBoardSetup>;

/**
 * Runs a set-up with the options of the first render, and releases the board on unmount.
 * The `browser` context selects the texts that speak of a computer instead of a phone.
 */
export function useBoardSetup(options: BoardSetupOptions, context?: 'browser') {
  const { t } = useTranslation('flash');
  const [setup] = useState(() => new BoardSetup(options));
  useEffect(() => () => void setup.cancel(), [setup]);

  const { mode } = setup.options;
  const job = useStore(setup.store);
  const session = { setup, job };
  const forms = { installForm: useInstallForm(session), wifiForm: useWifiForm(session) };
  return {
    mode,
    job,
    ...describeJob(job, { mode, t, context }),
    ...forms,
    actions: listActions(session, forms, t),
  };
}
