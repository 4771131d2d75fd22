import type { EditorSession, ScriptEntry } from '@tinwire/editor';
import {
  arrowRedoOutline,
  arrowUndoOutline,
  refreshOutline,
  timeOutline,
  trashOutline,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/ui/Button';
import styles from './ScriptEditor.module.css';

export type DialogName = 'versions' | 'discard' | 'delete';

const ICON_BUTTON_PROPS = { variant: 'plain', isLabelHidden: true } as const;

interface ToolbarProps {
  session: EditorSession;
  entry: ScriptEntry;
  isActive: boolean;
  onCheck: () => void;
  onOpenDialog: (name: DialogName) => void;
}

export function Toolbar({ session, entry, isActive, onCheck, onOpenDialog }: ToolbarProps) {
  const { t } = useTranslation('editor');
  return (
    <header className={styles.toolbar}>
      <hgroup>
        <h2>{entry.filename}</h2>
        <p>{t(`saveState.${session.saveState}`)}</p>
      </hgroup>
      <div>
        <Button
          {...ICON_BUTTON_PROPS}
          icon={arrowUndoOutline}
          label={t('actions.undo')}
          disabled={!session.viewState.canUndo}
          onClick={() => session.runCommand({ type: 'undo' })}
        />
        <Button
          {...ICON_BUTTON_PROPS}
          icon={arrowRedoOutline}
          label={t('actions.redo')}
          disabled={!session.viewState.canRedo}
          onClick={() => session.runCommand({ type: 'redo' })}
        />
        <Button
          {...ICON_BUTTON_PROPS}
          icon={timeOutline}
          label={t('versions.title')}
          onClick={() => onOpenDialog('versions')}
        />
        <Button
          {...ICON_BUTTON_PROPS}
          icon={refreshOutline}
          label={t('discard.action')}
          disabled={!entry.hasDraft || !entry.savedScript}
          onClick={() => onOpenDialog('discard')}
        />
        <Button
          {...ICON_BUTTON_PROPS}
          icon={trashOutline}
          label={t('delete.action')}
          title={t(isActive ? 'delete.active' : 'delete.action')}
          disabled={isActive}
          onClick={() => onOpenDialog('delete')}
        />
      </div>
      <div className={styles.mainActions}>
        <Button label={t('actions.check')} onClick={onCheck} />
        <Button
          label={t('actions.save')}
          aria-keyshortcuts="Control+S Meta+S"
          disabled={!session.canSave}
          onClick={session.saveScript}
        />
        <Button
          variant="primary"
          label={t('actions.send')}
          aria-keyshortcuts="Control+Enter Meta+Enter"
          disabled={!session.canSend}
          onClick={session.sendScript}
        />
      </div>
    </header>
  );
}
