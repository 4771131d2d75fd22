import { codeSlash, flashOutline, lockOpenOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import type { PageName } from './PageShell';
import { startSignIn } from './signIn';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

const PAGE_ICONS = { editor: codeSlash, flash: flashOutline };

export function SignInPrompt({ pageName }: { pageName: PageName }) {
  const { t } = useTranslation();
  // Outside a secure context there is no crypto.subtle for the PKCE challenge, and no Web Serial.
  if (!isSecureContext) {
    return (
      <EmptyState
        icon={lockOpenOutline}
        title={t('insecureAddress.title')}
        description={t('insecureAddress.description')}
      />
    );
  }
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
