import type { AlertSummary, Device } from '@tinwire/protocol';
import { isToday } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { useFormatters } from '../../lib/format/useFormatters';
import { Dot, Icon, ListGroup, Text, Touchable } from '../ui';
import { AlertRow } from './AlertRow';
import { MuteToggle } from './MuteToggle';

interface DeviceAlertsCardProps {
  device: Device;
  /** Absent for a device without alerts. */
  summary?: AlertSummary;
}

export function DeviceAlertsCard({ device, summary }: DeviceAlertsCardProps) {
  const { t } = useTranslation('alerts');
  const { formatTime, formatDay } = useFormatters();
  return (
    <ListGroup>
      <View style={[styles.row, styles.header]}>
        <View style={styles.label}>
          <Text role="heading" variant="headline">
            {device.name}
          </Text>
          {!summary && (
            <Text variant="caption" color="textSecondary">
              {t('noAlerts')}
            </Text>
          )}
        </View>
        <MuteToggle device={device} />
      </View>
      {summary?.latestAlerts.map((alert) => (
        <AlertRow
          key={alert.id}
          alert={alert}
          time={isToday(alert.ts) ? formatTime(alert.ts) : formatDay(alert.ts)}
        />
      ))}
      {summary && summary.totalCount > summary.latestAlerts.length && <HistoryLink {...summary} />}
    </ListGroup>
  );
}

function HistoryLink({ deviceId, totalCount, unreadCount, latestAlerts }: AlertSummary) {
  const { t } = useTranslation('alerts');
  const { formatNumber } = useFormatters();
  const hasOlderUnread = unreadCount > latestAlerts.filter(({ read }) => !read).length;
  return (
    <Touchable onPress={() => router.push(`/alerts/${deviceId}`)} style={styles.row}>
      <Text variant="label" color="accent" style={styles.label}>
        {t('showAll', { total: formatNumber(totalCount) })}
      </Text>
      {hasOlderUnread && <Dot color="accent" size={8} />}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  header: { paddingVertical: spacing.sm },
  label: { flex: 1 },
});
