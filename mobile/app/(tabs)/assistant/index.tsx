import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ClearConversationButton } from '../../../components/assistant/ClearConversationButton';
import { Composer } from '../../../components/assistant/Composer';
import { Conversation, ConversationSkeleton } from '../../../components/assistant/Conversation';
import { Suggestions } from '../../../components/assistant/Suggestions';
import {
  LargeTitleHeader,
  OfflineBanner,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useAskAssistant, useExchanges } from '../../../lib/api/assistant';
import { updateComposer, useComposerStore } from '../../../lib/assistant/composer';
import { useSelectedDevice } from '../../../lib/assistant/useSelectedDevice';
import { playHaptic } from '../../../lib/haptics';
import { useIsOnline } from '../../../lib/stores/connection';

const MODES = ['write', 'explain', 'fix'] as const;

export default function AssistantScreen() {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useIsOnline();
  const mode = useComposerStore((state) => state.mode);
  const device = useSelectedDevice();
  const exchangesQuery = useExchanges();
  const request = useAskAssistant();
  const exchanges = exchangesQuery.data ?? [];
  const hasHistory = exchanges.length > 0;

  function askQuestion(text: string) {
    Keyboard.dismiss();
    playHaptic('impact');
    request.mutate({ mode, text, device });
  }

  const clearButton = hasHistory && (
    <ClearConversationButton disabled={!isOnline || request.isPending} />
  );
  return (
    <Screen header={<LargeTitleHeader title={t('common:tabs.assistant')} actions={clearButton} />}>
      <OfflineBanner message={t('offline')} />
      <View style={styles.modes}>
        <SegmentedControl
          label={t('modes.label')}
          options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={(value) => updateComposer({ mode: value })}
        />
      </View>
      <View style={styles.content}>
        {hasHistory || request.isPending || request.isError ? (
          <Conversation exchanges={exchanges} request={request} />
        ) : (
          <QueryState query={exchangesQuery} skeleton={<ConversationSkeleton />}>
            {() => <Suggestions mode={mode} disabled={!isOnline} onAsk={askQuestion} />}
          </QueryState>
        )}
      </View>
      <Composer device={device} isBusy={request.isPending} onAsk={askQuestion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flex: 1, overflow: 'hidden' },
});
