import type { AlertSummary, Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { CodeBlock } from '../code/CodeBlock';
import { EmptyState, PullToRefresh } from '../ui';
import { DeviceAlertsCard } from './DeviceAlertsCard';
import { useMarkReadOnLeave } from './useMarkReadOnLeave';

interface AlertsListProps {
  devices: Device[];
  summaries: AlertSummary[];
  onRefresh: () => Promise<unknown>;
}

/** One card for each device. The device with the newest alert comes first. */
export function AlertsList({ devices, summaries, onRefresh }: AlertsListProps) {
  const summariesByDevice = new Map(summaries.map((summary) => [summary.deviceId, summary]));
  const getLatestTs = ({ id }: Device) => summariesByDevice.get(id)?.latestAlerts[0]?.ts ?? 0;
  useMarkReadOnLeave(summaries.flatMap(({ latestAlerts }) => latestAlerts));
  return (
    <FlatList
      data={[...devices].sort((first, second) => getLatestTs(second) - getLatestTs(first))}
      renderItem={({ item }) => (
        <DeviceAlertsCard device={item} summary={summariesByDevice.get(item.id)} />
      )}
      ListHeaderComponent={summaries.length === 0 ? FirstAlertHint : null}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

function FirstAlertHint() {
  const { t } = useTranslation('alerts');
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      color="statusSuccess"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <CodeBlock code={`alert temp > 30, "${t('empty.exampleMessage')}"`} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
