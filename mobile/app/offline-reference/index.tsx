import { useTranslation } from 'react-i18next';
import { LanguageSelector } from '../../components/reference/LanguageSelector';
import { ReferenceBrowser } from '../../components/reference/ReferenceBrowser';
import { Screen, StackHeader } from '../../components/ui';

export default function OfflineReferenceScreen() {
  const { t } = useTranslation('reference');
  return (
    <Screen header={<StackHeader title={t('title')} actions={<LanguageSelector compact />} />}>
      <ReferenceBrowser />
    </Screen>
  );
}
