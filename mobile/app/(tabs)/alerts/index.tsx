import { useTranslation } from 'react-i18next';
import { AlertsList } from '../../../components/alerts/AlertsList';
import { MarkAllReadButton } from '../../../components/alerts/MarkAllReadButton';
import { NoDevicesState } from '../../../components/alerts/NoDevicesState';
import { NotificationsOffBanner } from '../../../components/alerts/NotificationsOffBanner';
import { LargeTitleHeader, OfflineBanner, QueryState, Screen } from '../../../components/ui';
import { useAlertSummaries } from '../../../lib/api/alerts';
import { useDevices } from '../../../lib/api/devices';

export default function AlertsScreen() {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  const summariesQuery = useAlertSummaries();
  const refresh = () => Promise.all([devicesQuery.refetch(), summariesQuery.refetch()]);

  return (
    <Screen header={<LargeTitleHeader title={t('tabs.alerts')} actions={<MarkAllReadButton />} />}>
      {summariesQuery.data && <OfflineBanner />}
      <QueryState query={devicesQuery}>
        {(devices) =>
          devices.length === 0 ? (
            <NoDevicesState />
          ) : (
            <>
              <NotificationsOffBanner />
              <QueryState query={summariesQuery}>
                {(summaries) => (
                  <AlertsList devices={devices} summaries={summaries} onRefresh={refresh} />
                )}
              </QueryState>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
