import { codeSlash, flashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import type { PageName } from './PageShell';
import { startSignIn } from './signIn';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

const PAGE_ICONS = { editor: codeSlash, flash: flashOutline };

export function SignInPrompt({ pageName }: { pageName: PageName }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={PAGE_ICONS[pageName]}
      title={t(`pages.${pageName}.title`)}
      description={t(`pages.${pageName}.description`)}
    >
      <Button variant="primary" label={t('signIn')} onClick={() => void startSignIn()} />
      <Button label={t('createAccount')} onClick={() => void startSignIn('create')} />
    </EmptyState>
  );
}
