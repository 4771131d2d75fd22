import { useTranslation } from 'react-i18next';
import { LargeTitleHeader, Screen } from '../../../components/ui';

export default function AssistantScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeTitleHeader title={t('tabs.assistant')} />} />;
}
