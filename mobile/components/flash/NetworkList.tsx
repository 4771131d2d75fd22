import type { WifiForm } from '@tinwire/flasher';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Icon, ListGroup, ListRow, Skeleton } from '../ui';

const SKELETON_WIDTHS = ['55%', '40%', '48%'] as const;

export function NetworkList({ form, isScanning }: { form: WifiForm; isScanning: boolean }) {
  const { t } = useTranslation('flash');
  if (isScanning) {
    return (
      <ListGroup title={t('wifi.scanning')} footer={t('wifi.bandNote')}>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.skeletonRow}>
            <Skeleton width={32} height={32} style={styles.skeletonDisc} />
            <Skeleton width={width} height={14} />
          </View>
        ))}
      </ListGroup>
    );
  }
  return (
    <ListGroup title={t('wifi.networks')} footer={t('wifi.bandNote')}>
      {form.choices.length === 0 && (
        <ListRow
          icon="search"
          iconColor="statusWarning"
          title={t('wifi.empty')}
          subtitle={t('wifi.emptyHint')}
        />
      )}
      {form.choices.map(({ key, name, description, isSecured, select }) => (
        <ListRow
          key={key}
          icon="wifi"
          title={name}
          subtitle={description}
          trailing={isSecured && <Icon name="lock-closed" size={15} color="textSecondary" />}
          chevron
          onPress={select}
        />
      ))}
      <ListRow
        icon="eye-off-outline"
        iconColor="textSecondary"
        title={t('wifi.hidden')}
        chevron
        onPress={form.selectHiddenNetwork}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  skeletonDisc: { borderRadius: radius.full },
});
