import { CONFLICT_CHOICES, resolveConflict, useWorkspace, type ScriptEntry } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { DiffView } from './DiffView';

interface ConflictDialogProps {
  entry: ScriptEntry;
  entries: ScriptEntry[];
  onClose: () => void;
}

export function ConflictDialog({ entry, entries, onClose }: ConflictDialogProps) {
  const { t } = useTranslation('editor');
  const workspace = useWorkspace();
  return (
    <Dialog
      isWide
      title={t('conflict.title')}
      description={t('conflict.description', { filename: entry.filename })}
      onClose={onClose}
      actions={CONFLICT_CHOICES.toReversed().map((choice) => (
        <Button
          key={choice}
          variant={choice === 'local' ? 'primary' : 'secondary'}
          label={t(`conflict.keep.${choice}`)}
          onClick={() => {
            resolveConflict(workspace, entry, choice, entries);
            onClose();
          }}
        />
      ))}
    >
      <DiffView
        oldText={entry.savedScript?.content ?? ''}
        oldLabel={t('conflict.remoteLabel')}
        newText={entry.content}
        newLabel={t('conflict.localLabel')}
      />
    </Dialog>
  );
}
