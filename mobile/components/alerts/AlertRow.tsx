import type { AlertEvent, AlertKind } from '@tinwire/protocol';
import { formatAlert } from '@tinwire/reference';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { useLocale } from '../../lib/i18n/locale';
import { Dot, IconDisc, Text, Touchable, type IconName } from '../ui';

interface AlertSymbol {
  icon: IconName;
  color: ColorName;
}

const LOW_LIMIT_SYMBOL: AlertSymbol = { icon: 'trending-down', color: 'chartBlue' };
const SYMBOLS: Record<AlertKind, AlertSymbol> = {
  limit: { icon: 'trending-up', color: 'statusError' },
  condition: { icon: 'flag-outline', color: 'statusError' },
  sensor_fault: { icon: 'pulse', color: 'statusWarning' },
  script_failing: { icon: 'bug-outline', color: 'statusError' },
  output_timeout: { icon: 'timer-outline', color: 'statusWarning' },
  script_rolled_back: { icon: 'arrow-undo-outline', color: 'statusWarning' },
  script_stopped: { icon: 'stop-circle-outline', color: 'statusError' },
  offline: { icon: 'flash-off-outline', color: 'statusWarning' },
  online: { icon: 'flash-outline', color: 'statusSuccess' },
};

function getSymbol({ kind, parameters }: AlertEvent): AlertSymbol {
  return String(parameters.operator).startsWith('<') ? LOW_LIMIT_SYMBOL : SYMBOLS[kind];
}

/** Opens the board: its terminal for an error, which shows the details, or else its dashboard. */
export function AlertRow({ alert, time }: { alert: AlertEvent; time: string }) {
  const { t } = useTranslation('alerts');
  const { title, detail } = formatAlert(alert, useLocale());
  const devicePath = `/devices/${alert.deviceId}`;
  return (
    <Touchable
      aria-label={[!alert.read && t('unread'), title, detail, time].filter(Boolean).join(', ')}
      onPress={() => router.push(alert.cause ? `${devicePath}/terminal` : devicePath)}
      style={styles.row}
    >
      <IconDisc {...getSymbol(alert)} />
      <View style={styles.texts}>
        <Text variant={alert.read ? 'body' : 'label'}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="footnote" color="textSecondary" align="right" style={styles.time}>
          {time}
        </Text>
        {!alert.read && <Dot color="accent" size={8} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '32%' },
  time: { flexShrink: 1 },
});
