import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, Card, Text } from '../ui';
import { DeviceSummary } from './DeviceSummary';

export function ProvisioningCard({ device, onDelete }: { device: Device; onDelete: () => void }) {
  const { t } = useTranslation(['devices', 'common']);
  return (
    <Card role="group" aria-label={device.name} style={styles.card}>
      <DeviceSummary device={device} />
      <Text variant="caption" color="textSecondary">
        {t('setup.message')}
      </Text>
      <View style={styles.buttons}>
        <Button
          compact
          label={t('setup.resume')}
          onPress={() => router.push(`/flash?deviceId=${device.id}`)}
          style={styles.mainButton}
        />
        <Button compact variant="secondary" label={t('common:actions.delete')} onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: { flexGrow: 1 },
});
