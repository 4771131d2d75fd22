import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import type { AskMutation, Exchange } from '../../lib/api/assistant';
import { Button, Skeleton } from '../ui';
import { Answer } from './Answer';
import { FailedAnswer, PendingAnswer } from './PendingAnswer';
import { QuestionBubble } from './QuestionBubble';

const PAGE_SIZE = 10;

/**
 * Keeps the latest question at the top, so that a long answer is read from its start. It stops
 * when the user scrolls, and resumes when `latestKey` changes.
 */
function useLatestInView(latestKey: string) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [pausedKey, setPausedKey] = useState<string>();

  function scrollToLatest() {
    if (pausedKey === latestKey) return;
    scrollRef.current?.scrollTo({ y: offsetRef.current, animated: false });
  }

  function handleLatestLayout({ nativeEvent }: LayoutChangeEvent) {
    offsetRef.current = nativeEvent.layout.y - spacing.xs;
    scrollToLatest();
  }

  return {
    scrollRef,
    scrollToLatest,
    handleLatestLayout,
    pauseScrolling: () => setPausedKey(latestKey),
  };
}

interface ConversationProps {
  exchanges: Exchange[];
  request: AskMutation;
}

export function Conversation({ exchanges, request }: ConversationProps) {
  const { t } = useTranslation('assistant');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isUnanswered = request.isPending || request.isError;
  const latestExchange = isUnanswered ? undefined : exchanges.at(-1);
  const { scrollRef, scrollToLatest, handleLatestLayout, pauseScrolling } = useLatestInView(
    latestExchange?.answer.id ?? `${request.submittedAt}/${request.status}`,
  );

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      onScrollBeginDrag={pauseScrolling}
      contentContainerStyle={styles.content}
    >
      {exchanges.length > visibleCount && (
        <Button
          variant="plain"
          label={t('history.showEarlier')}
          onPress={() => {
            pauseScrolling();
            setVisibleCount(visibleCount + PAGE_SIZE);
          }}
        />
      )}
      {exchanges.slice(-visibleCount).map((exchange) => (
        <View
          key={exchange.answer.id}
          onLayout={exchange === latestExchange ? handleLatestLayout : undefined}
          style={styles.exchange}
        >
          <QuestionBubble {...exchange.question} />
          <Answer exchange={exchange} />
        </View>
      ))}
      {isUnanswered && (
        <View onLayout={handleLatestLayout} style={styles.exchange}>
          <QuestionBubble {...request.variables} deviceId={request.variables.device?.id} />
          {request.isError ? <FailedAnswer request={request} /> : <PendingAnswer />}
        </View>
      )}
    </ScrollView>
  );
}

export function ConversationSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.content, styles.skeleton]}
    >
      <Skeleton width="70%" height={44} style={styles.skeletonBubble} />
      <Skeleton width="92%" height={12} />
      <Skeleton width="64%" height={12} />
      <Skeleton height={180} style={styles.skeletonCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  exchange: { gap: spacing.sm },
  skeleton: { gap: spacing.md },
  skeletonBubble: { alignSelf: 'flex-end', borderRadius: radius.xl },
  skeletonCard: { borderRadius: radius.lg },
});
