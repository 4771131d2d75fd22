import { laptopOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../shared/ui/EmptyState';

export function UnsupportedBrowser() {
  const { t } = useTranslation('flash');
  return (
    <EmptyState
      icon={laptopOutline}
      title={t('unsupportedBrowser.title')}
      description={t('unsupportedBrowser.message')}
    />
  );
}
