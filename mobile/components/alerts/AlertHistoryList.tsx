import type { AlertEvent } from '@tinwire/protocol';
import { isSameDay } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import type { useAlertHistory } from '../../lib/api/alerts';
import { describeError } from '../../lib/errors';
import { useFormatters } from '../../lib/format/useFormatters';
import { Banner, PullToRefresh, Spinner, Text } from '../ui';
import { AlertRow } from './AlertRow';
import { useMarkReadOnLeave } from './useMarkReadOnLeave';

interface AlertHistoryListProps {
  alerts: AlertEvent[];
  history: ReturnType<typeof useAlertHistory>;
}

/** Draws the alerts of one day as one card, and loads the next page near the end. */
export function AlertHistoryList({ alerts, history }: AlertHistoryListProps) {
  const styles = useStyles();
  const { formatDay, formatTime } = useFormatters();
  useMarkReadOnLeave(alerts);

  function renderAlert({ item: alert, index }: { item: AlertEvent; index: number }) {
    const isFirstOfDay = !isSameDay(alert.ts, alerts[index - 1]?.ts ?? 0);
    const isLastOfDay = !isSameDay(alert.ts, alerts[index + 1]?.ts ?? 0);
    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" variant="captionEmphasized" color="textSecondary" style={styles.day}>
            {formatDay(alert.ts)}
          </Text>
        )}
        <View style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
          <AlertRow alert={alert} time={formatTime(alert.ts)} />
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={alerts}
      renderItem={renderAlert}
      onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
      ListFooterComponent={<NextPageStatus history={history} />}
      refreshControl={<PullToRefresh onRefresh={history.refetch} />}
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageStatus({ history }: Pick<AlertHistoryListProps, 'history'>) {
  const { t } = useTranslation();
  if (history.isFetchingNextPage) return <Spinner color="accent" />;
  if (!history.isFetchNextPageError) return null;
  const action = { label: t('actions.retry'), onPress: () => void history.fetchNextPage() };
  return <Banner tone="error" message={describeError(history.error)} action={action} />;
}

const useStyles = createStyles((palette) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  day: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  row: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstRow: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    borderBottomWidth: 1,
    marginBottom: spacing.sm,
  },
}));
