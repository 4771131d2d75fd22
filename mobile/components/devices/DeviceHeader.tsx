import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { useDeviceStatus } from '../../lib/devices/useDeviceStatus';
import { DeviceSettingsButton } from '../firmware/DeviceSettingsButton';
import { SegmentedControl, StackHeader } from '../ui';

const SECTIONS = ['dashboard', 'editor', 'terminal', 'files'] as const;
type Section = (typeof SECTIONS)[number];

interface DeviceHeaderProps {
  section: Section;
  /** Replaces the board's name. */
  title?: string;
  /** Replaces the board's status. */
  subtitle?: string;
  /** Replaces the button that opens the board's settings. */
  actions?: ReactNode;
}

export function DeviceHeader({ section, title, subtitle, actions }: DeviceHeaderProps) {
  const { t } = useTranslation('devices');
  const device = useCurrentDevice();
  const { status, color } = useDeviceStatus(device);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const devicePath = `/devices/${device.id}`;

  return (
    <>
      <StackHeader
        title={title ?? device.name}
        subtitle={subtitle ?? t(status === 'unknown' ? 'status.unknownLong' : `status.${status}`)}
        dotColor={subtitle === undefined ? color : undefined}
        actions={actions ?? <DeviceSettingsButton deviceId={device.id} />}
      />
      {!isKeyboardVisible && (
        <View style={styles.sections}>
          <SegmentedControl
            label={t('sections.label')}
            options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
            value={section}
            onChange={(value) =>
              router.navigate(value === 'dashboard' ? devicePath : `${devicePath}/${value}`)
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
