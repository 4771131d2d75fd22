import { validateFilename } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { VERBATIM_INPUT_PROPS } from '../../lib/verbatimInput';
import { PromptSheet } from '../ui';

interface RenameSheetProps {
  path: string;
  takenPaths: string[];
  /** May return a promise. */
  onRename: (newPath: string) => unknown;
  onClose: () => void;
}

export function RenameSheet({ path, takenPaths, onRename, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['editor', 'files', 'common']);
  return (
    <PromptSheet
      title={t('files:rename.title')}
      label={t('files:rename.name')}
      initialValue={path}
      inputProps={VERBATIM_INPUT_PROPS}
      submitLabel={t('common:actions.rename')}
      validate={(text) => validateFilename(text.normalize(), takenPaths, t)}
      onSubmit={(text) => onRename(text.normalize())}
      onClose={onClose}
    />
  );
}
