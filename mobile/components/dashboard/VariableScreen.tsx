import type { Variable } from '@tinwire/protocol';
import { formatVariableLabel } from '@tinwire/reference';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCsvExport } from '../../lib/api/csvExport';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { showErrorToast } from '../../lib/errors';
import type { Period } from '../../lib/history/period';
import { useIsOnline } from '../../lib/stores/connection';
import { IconButton, OfflineBanner, ScrollScreen, StackHeader } from '../ui';

interface VariableScreenProps {
  variable: Variable;
  /** What the export button exports. */
  period: Period | null;
  children: ReactNode;
}

/** The frame of the full-screen chart and map. */
export function VariableScreen({ variable, period, children }: VariableScreenProps) {
  const { t } = useTranslation('dashboard');
  const device = useCurrentDevice();
  const isOnline = useIsOnline();
  const csvExport = useCsvExport(variable);

  function exportPeriod(): void {
    if (!period) return;
    csvExport.mutate(period, { onError: showErrorToast });
  }

  const header = (
    <>
      <StackHeader
        title={formatVariableLabel(variable.key)}
        subtitle={device.name}
        actions={
          <IconButton
            icon="share-outline"
            label={t('exportCsv')}
            disabled={!isOnline || !period}
            loading={csvExport.isPending}
            onPress={exportPeriod}
          />
        }
      />
      <OfflineBanner />
    </>
  );
  return (
    <ScrollScreen
      header={header}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
