import { useMutation } from '@tanstack/react-query';
import { deleteScript, discardDraft, useWorkspace, type ScriptEntry } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../shared/describeError';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { Notice } from '../../shared/ui/Notice';

interface RemovalDialogProps {
  action: 'discard' | 'delete';
  entry: ScriptEntry;
  onClose: () => void;
}

/** Asks before a draft is discarded or a script is deleted. */
export function RemovalDialog({ action, entry, onClose }: RemovalDialogProps) {
  const { t } = useTranslation(['editor', 'common']);
  const workspace = useWorkspace();
  const removal = useMutation({
    mutationFn: async () => {
      if (action === 'delete') await deleteScript(workspace, entry);
      else discardDraft(workspace, entry);
    },
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={t(`${action}.title`, { filename: entry.filename })}
      description={t(`${action}.description`, { filename: entry.filename })}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:cancel')} onClick={onClose} />
          <Button
            variant="destructive"
            label={t(`${action}.action`)}
            isLoading={removal.isPending}
            onClick={() => removal.mutate()}
          />
        </>
      }
    >
      {removal.error && <Notice tone="error" title={describeError(removal.error)} />}
    </Dialog>
  );
}
