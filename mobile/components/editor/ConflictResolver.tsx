import { CONFLICT_CHOICES, resolveConflict, useWorkspace, type ScriptEntry } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../lib/navigation';
import { Button, Text } from '../ui';
import { ComparisonLayout } from './ComparisonLayout';
import { DiffView } from './DiffView';

const BUTTON_VARIANTS = { local: 'primary', remote: 'secondary', both: 'plain' } as const;

export function ConflictResolver({
  entry,
  entries,
}: {
  entry: ScriptEntry;
  entries: ScriptEntry[];
}) {
  const { t } = useTranslation('editor');
  const workspace = useWorkspace();
  return (
    <ComparisonLayout
      buttons={CONFLICT_CHOICES.map((choice) => (
        <Button
          key={choice}
          variant={BUTTON_VARIANTS[choice]}
          label={t(`conflict.keep.${choice}`)}
          onPress={() => {
            resolveConflict(workspace, entry, choice, entries);
            goBack();
          }}
        />
      ))}
    >
      <Text role="heading" variant="title">
        {t('conflict.title')}
      </Text>
      <Text color="textSecondary">{t('conflict.description', { filename: entry.filename })}</Text>
      <DiffView
        oldText={entry.savedScript?.content ?? ''}
        oldLabel={t('conflict.remoteLabel')}
        newText={entry.content}
        newLabel={t('conflict.localLabel')}
      />
    </ComparisonLayout>
  );
}
