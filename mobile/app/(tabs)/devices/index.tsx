import { useTranslation } from 'react-i18next';
import { LargeTitleHeader, Screen } from '../../../components/ui';

export default function DevicesScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeTitleHeader title={t('tabs.devices')} />} />;
}
