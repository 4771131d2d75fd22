import { useEditorSession, type ScriptEntry } from '@tinwire/editor';
import type { Device } from '@tinwire/protocol';
import { useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../shared/describeError';
import { useLocale } from '../shared/i18n';
import { useIsOnline } from '../shared/liveUpdates';
import { Button } from '../shared/ui/Button';
import { Notice } from '../shared/ui/Notice';
import { CodeEditor } from './CodeEditor';
import { ConflictDialog } from './dialogs/ConflictDialog';
import { RemovalDialog } from './dialogs/RemovalDialog';
import { VersionsDialog } from './dialogs/VersionsDialog';
import { ProblemList } from './ProblemList';
import styles from './ScriptEditor.module.css';
import { Toolbar, type DialogName } from './Toolbar';

interface ScriptEditorProps {
  device: Device;
  entry: ScriptEntry;
  entries: ScriptEntry[];
}

export function ScriptEditor({ device, entry, entries }: ScriptEditorProps) {
  const { t } = useTranslation('editor');
  const [dialog, setDialog] = useState<DialogName | 'conflict' | null>(null);
  const [cancelError, setCancelError] = useState<Error | null>(null);
  const [problemFreeContent, setProblemFreeContent] = useState<string>();
  const session = useEditorSession({
    device,
    entry,
    isOnline: useIsOnline(),
    locale: useLocale(),
    onShowConflict: () => setDialog('conflict'),
    onCancelError: setCancelError,
  });
  const { status, hint } = session;
  const closeDialog = () => setDialog(null);

  function checkScript() {
    if (session.checkScript().length === 0) setProblemFreeContent(entry.content);
  }

  function handleShortcut(event: KeyboardEvent) {
    const action = { s: session.saveScript, enter: session.sendScript }[event.key.toLowerCase()];
    if (!action || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  }

  return (
    <>
      <div className={styles.editor} onKeyDownCapture={handleShortcut}>
        <Toolbar
          session={session}
          entry={entry}
          isActive={entry.filename === device.scriptName}
          onCheck={checkScript}
          onOpenDialog={setDialog}
        />
        <CodeEditor {...session.viewProps} />
        {hint && (
          <p role="note" className={styles.hint}>
            <code>
              {hint.before}
              <mark>{hint.active}</mark>
              {hint.after}
            </code>
            {hint.description}
          </p>
        )}
        <ProblemList session={session} />
        {problemFreeContent === entry.content && (
          <Notice tone="success" title={t('problems.none')} />
        )}
        {cancelError && (
          <Notice tone="error" title={describeError(cancelError)}>
            <Button label={t('statusActions.dismiss')} onClick={() => setCancelError(null)} />
          </Notice>
        )}
        <Notice tone={status.tone} title={status.title} description={status.description}>
          {status.action && <Button label={status.action.label} onClick={status.action.run} />}
        </Notice>
      </div>
      {dialog === 'conflict' && (
        <ConflictDialog entry={entry} entries={entries} onClose={closeDialog} />
      )}
      {dialog === 'versions' && <VersionsDialog entry={entry} onClose={closeDialog} />}
      {(dialog === 'discard' || dialog === 'delete') && (
        <RemovalDialog action={dialog} entry={entry} onClose={closeDialog} />
      )}
    </>
  );
}
