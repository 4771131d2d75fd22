import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertHistoryList } from '../../../components/alerts/AlertHistoryList';
import { OfflineBanner, QueryState, Screen, StackHeader } from '../../../components/ui';
import { useAlertHistory } from '../../../lib/api/alerts';
import { useDevice } from '../../../lib/api/devices';

export default function AlertHistoryScreen() {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const { data: device } = useDevice(deviceId);
  const history = useAlertHistory(deviceId);
  if (device === null) return <Redirect href="/alerts" />;

  return (
    <Screen header={<StackHeader title={t('tabs.alerts')} subtitle={device?.name} />}>
      {history.data && <OfflineBanner />}
      <QueryState query={history}>
        {(alerts) => <AlertHistoryList alerts={alerts} history={history} />}
      </QueryState>
    </Screen>
  );
}
