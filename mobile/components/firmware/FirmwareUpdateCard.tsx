import type { Device, FirmwareUpdate } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFirmwareUpdate } from '../../lib/api/firmware';
import { Card, IconDisc, ProgressBar, Spinner, Text } from '../ui';
import { StartUpdateButton } from './StartUpdateButton';

const STATE_ICONS = {
  available: { icon: 'arrow-down-circle-outline', color: 'accent' },
  sending: { icon: 'cloud-download-outline', color: 'accent' },
  restarting: { icon: 'refresh-outline', color: 'accent' },
  done: { icon: 'checkmark-circle-outline', color: 'statusSuccess' },
  failed: { icon: 'alert-circle-outline', color: 'statusError' },
  rolled_back: { icon: 'arrow-undo-outline', color: 'statusWarning' },
} as const;

const REFUSAL_CODES = [
  'firmware-signature-invalid',
  'firmware-wrong-build',
  'firmware-too-large',
  'firmware-invalid',
];

function getFailureKey({ error }: FirmwareUpdate) {
  if (error?.code === 'firmware-no-reconnect') return 'failure.noReconnect';
  return error && REFUSAL_CODES.includes(error.code) ? 'failure.refused' : 'failure.interrupted';
}

/** Offers an update and follows it to its result. A board that is up to date has no card. */
export function FirmwareUpdateCard({ device }: { device: Device }) {
  const { t, i18n } = useTranslation('firmware');
  const update = useFirmwareUpdate(device.id).data;
  if (!update || update.state === 'current') return null;

  const { state, version, progress } = update;
  const bodyKey = state === 'failed' ? getFailureKey(update) : (`${state}.body` as const);
  const isRetry = state === 'failed' || state === 'rolled_back';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconDisc {...STATE_ICONS[state]} />
        <Text variant="headline" aria-live="polite" style={styles.title}>
          {t(`${state}.title`)}
        </Text>
        {state === 'sending' && (
          <Text variant="captionEmphasized" color="textSecondary" style={styles.percent}>
            {(progress / 100).toLocaleString(i18n.language, { style: 'percent' })}
          </Text>
        )}
        {state === 'restarting' && <Spinner />}
      </View>
      {state === 'sending' && <ProgressBar percent={progress} label={t('progress')} />}
      <Text variant="caption" color="textSecondary">
        {t(bodyKey, { version, currentVersion: device.firmwareVersion })}
      </Text>
      {(state === 'available' || isRetry) && (
        <StartUpdateButton device={device} isRetry={isRetry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
