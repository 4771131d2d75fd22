import { isScriptFilename } from '@tinwire/editor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileActions } from '../../lib/files/useFileActions';
import { ConfirmSheet, ListGroup, ListRow, Sheet } from '../ui';
import { RenameSheet } from './RenameSheet';

interface FileMenuProps {
  path: string;
  otherPaths: string[];
  isActive: boolean;
  actions: FileActions;
  onClose: () => void;
}

/** The actions on one file, followed by the sheet that the chosen action needs. */
export function FileMenu({ path, otherPaths, isActive, actions, onClose }: FileMenuProps) {
  const { t } = useTranslation(['files', 'common', 'editor']);
  const [action, setAction] = useState<'activate' | 'rename' | 'delete' | null>(null);
  const isScript = isScriptFilename(path);

  switch (action) {
    case 'activate':
      return (
        <ConfirmSheet
          title={t('activation.title', { path })}
          message={t('activation.description')}
          confirmLabel={t('actions.activate')}
          onConfirm={() => actions.activateFile(path)}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <RenameSheet
          path={path}
          takenPaths={otherPaths}
          onRename={(newPath) => newPath !== path && actions.renameFile(path, newPath)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          destructive
          title={t('delete.title', { path })}
          message={t('delete.description')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => actions.deleteFile(path)}
          onClose={onClose}
        />
      );
    case null:
      return (
        <Sheet title={path} onClose={onClose}>
          <ListGroup>
            <ListRow
              icon={isScript ? 'code-slash' : 'eye-outline'}
              title={t(isScript ? 'actions.edit' : 'actions.open')}
              onPress={() => {
                onClose();
                actions.openFile(path);
              }}
            />
            {isScript && !isActive && (
              <ListRow
                icon="play-outline"
                title={t('actions.activate')}
                onPress={() => setAction('activate')}
              />
            )}
            <ListRow
              icon="pencil-outline"
              title={t('common:actions.rename')}
              onPress={() => setAction('rename')}
            />
            <ListRow
              destructive
              icon="trash-outline"
              title={t('common:actions.delete')}
              subtitle={isActive ? t('editor:delete.active') : undefined}
              disabled={isActive}
              onPress={() => setAction('delete')}
            />
          </ListGroup>
        </Sheet>
      );
  }
}
