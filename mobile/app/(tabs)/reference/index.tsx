import { useTranslation } from 'react-i18next';
import { LanguageSelector } from '../../../components/reference/LanguageSelector';
import { ReferenceBrowser } from '../../../components/reference/ReferenceBrowser';
import { LargeTitleHeader, Screen } from '../../../components/ui';

export default function ReferenceScreen() {
  const { t } = useTranslation('reference');
  return (
    <Screen header={<LargeTitleHeader title={t('title')} actions={<LanguageSelector />} />}>
      <ReferenceBrowser />
    </Screen>
  );
}
