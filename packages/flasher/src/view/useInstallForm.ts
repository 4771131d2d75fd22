import { useState } from 'react';
import type { SetupSession } from './setupSession';

export type InstallForm = ReturnType<typeof useInstallForm>;

/** The choices before flashing. Mount it for the whole job, so that a retry keeps them. */
export function useInstallForm({ setup, job }: SetupSession) {
  const [typedName, setTypedName] = useState<{ mac?: string; text: string } | null>(null);
  const [shouldStopScript, setShouldStopScript] = useState(false);
  const mac = job.board?.mac;
  // A name that was typed for one board must not rename another.
  const name = typedName && typedName.mac === mac ? typedName.text : (job.knownDevice?.name ?? '');
  const options = { name: name.trim() || undefined, shouldStopScript };
  return {
    hasNameField: setup.options.mode !== 'guide',
    name,
    setName: (text: string) => setTypedName({ mac, text }),
    shouldStopScript,
    setShouldStopScript,
    install: () => void setup.install(options),
    skipInstall: () => void setup.skipInstall(options),
  };
}
