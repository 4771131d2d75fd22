import { getWorkspace, type ImportedScript } from '@tinwire/editor';
import { findPastedScript } from '@tinwire/reference/answers';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exchange } from '../../lib/api/assistant';
import { openInEditor, replaceInEditor } from '../../lib/editor/editorScripts';
import { DiffView } from '../editor/DiffView';
import { ConfirmSheet } from '../ui';

const DEFAULT_FILENAME = 'assistant';

interface Correction {
  script: ImportedScript;
  originalContent: string;
  /** False for a script that was pasted into the question. */
  replacesFile: boolean;
}

async function findCorrection(
  { question, answer }: Exchange,
  script: ImportedScript,
): Promise<Correction | undefined> {
  if (answer.mode !== 'fix') return undefined;
  const entries = await getWorkspace().fetchEntries(script.deviceId);
  const file = entries.find(({ filename }) => filename === answer.filename);
  const originalContent = file?.content ?? findPastedScript(question.text);
  if (originalContent === undefined) return undefined;
  return { script, originalContent, replacesFile: file !== undefined };
}

/** Puts a script of an answer into the Editor. A correction shows its diff first, in `sheet`. */
export function useInsertion(exchange: Exchange, deviceId: string | undefined) {
  const [step, setStep] = useState<Correction | 'no-device' | null>(null);

  const insertScript = useCallback(
    async (code: string) => {
      if (!deviceId) return setStep('no-device');
      const filename = exchange.answer.filename ?? DEFAULT_FILENAME;
      const script = { deviceId, filename, content: `${code}\n` };
      const correction = await findCorrection(exchange, script);
      if (correction) setStep(correction);
      else await openInEditor(script);
    },
    [exchange, deviceId],
  );

  const closeSheet = () => setStep(null);
  const sheet =
    step === 'no-device' ? (
      <NoDeviceSheet onClose={closeSheet} />
    ) : (
      step && <CorrectionSheet {...step} onClose={closeSheet} />
    );
  return { insertScript, sheet };
}

function CorrectionSheet({
  script,
  originalContent,
  replacesFile,
  onClose,
}: Correction & { onClose: () => void }) {
  const { t } = useTranslation('assistant', { keyPrefix: 'diff' });
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('apply')}
      onConfirm={() => (replacesFile ? replaceInEditor(script) : openInEditor(script))}
      onClose={onClose}
    >
      <DiffView
        oldText={originalContent.trimEnd()}
        newText={script.content.trimEnd()}
        oldLabel={replacesFile ? script.filename : t('original')}
        newLabel={t('corrected')}
      />
    </ConfirmSheet>
  );
}

function NoDeviceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('assistant', { keyPrefix: 'insert' });
  return (
    <ConfirmSheet
      title={t('noBoardTitle')}
      message={t('noBoardMessage')}
      confirmLabel={t('addBoard')}
      onConfirm={() => router.push('/onboarding')}
      onClose={onClose}
    />
  );
}
