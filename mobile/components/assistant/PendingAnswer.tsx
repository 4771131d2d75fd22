import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { AskMutation } from '../../lib/api/assistant';
import { updateComposer, useComposerStore } from '../../lib/assistant/composer';
import { describeAssistantError } from '../../lib/assistant/describeAssistantError';
import { useIsOnline } from '../../lib/stores/connection';
import { Banner, Button, Icon, Skeleton, Text } from '../ui';

export function PendingAnswer() {
  const { t } = useTranslation('assistant');
  return (
    <View accessible role="progressbar" aria-label={t('answer.pending')} style={styles.column}>
      <View style={styles.row}>
        <Icon name="sparkles" size={16} color="accent" />
        <Text color="textSecondary">{t('answer.pending')}</Text>
      </View>
      <Skeleton width="92%" height={12} />
      <Skeleton width="64%" height={12} />
    </View>
  );
}

export function FailedAnswer({ request }: { request: AskMutation & { isError: true } }) {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useIsOnline();
  const isComposerEmpty = useComposerStore((state) => state.text === '');
  const { mode, text } = request.variables;

  function editQuestion() {
    updateComposer({ mode, text });
    request.reset();
  }

  return (
    <View style={styles.column}>
      <Banner tone="error" message={describeAssistantError(request.error)} />
      <View style={styles.row}>
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          disabled={!isOnline}
          onPress={() => request.mutate(request.variables)}
        />
        {isComposerEmpty && (
          <Button compact variant="plain" label={t('editQuestion')} onPress={editQuestion} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
