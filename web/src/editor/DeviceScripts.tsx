import { useScripts } from '@tinwire/editor';
import type { Device } from '@tinwire/protocol';
import { codeSlash } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { QueryState } from '../shared/ui/QueryState';
import { NewScriptDialog } from './dialogs/NewScriptDialog';
import styles from './EditorPage.module.css';
import { ScriptEditor } from './ScriptEditor';
import { ScriptList } from './ScriptList';

export function DeviceScripts({ device }: { device: Device }) {
  const { t } = useTranslation('editor');
  const scripts = useScripts(device);
  const [isCreating, setIsCreating] = useState(false);
  const { openEntry, entries } = scripts;
  const startCreating = () => setIsCreating(true);

  return (
    <>
      <ScriptList scripts={scripts} activeFilename={device.scriptName} onCreate={startCreating} />
      <section className={styles.editor}>
        {openEntry ? (
          <ScriptEditor
            key={openEntry.filename}
            device={device}
            entry={openEntry}
            entries={entries}
          />
        ) : (
          <QueryState query={scripts.query}>
            {() => (
              <EmptyState
                icon={codeSlash}
                title={t('scripts.emptyTitle')}
                description={t('scripts.emptyDescription')}
              >
                <Button variant="primary" label={t('newScript.title')} onClick={startCreating} />
              </EmptyState>
            )}
          </QueryState>
        )}
      </section>
      {isCreating && (
        <NewScriptDialog
          scripts={scripts}
          chip={device.chip}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
