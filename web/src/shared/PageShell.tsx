import { logo } from '@tinwire/theme';
import { logOutOutline } from 'ionicons/icons';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from './liveUpdates';
import styles from './PageShell.module.css';
import { UserContext } from './session';
import { signOut } from './signIn';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

const PAGE_NAMES = ['editor', 'flash'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export function PageShell({ pageName, children }: { pageName: PageName; children: ReactNode }) {
  const { t } = useTranslation();
  const user = use(UserContext);
  const isOnline = useIsOnline();
  return (
    <div className={styles.shell}>
      <title>{`${t(`pages.${pageName}.name`)} · Tinwire`}</title>
      <header>
        <h1>
          <svg aria-hidden viewBox={logo.viewBox} strokeWidth={logo.strokeWidth}>
            <path d={logo.path} />
          </svg>
          Tinwire
        </h1>
        <nav>
          {PAGE_NAMES.map((name) => (
            <a key={name} href={`/${name}`} aria-current={name === pageName && 'page'}>
              {t(`pages.${name}.name`)}
            </a>
          ))}
        </nav>
        {user && (
          <div className={styles.account}>
            <span>{user.displayName}</span>
            <Button
              variant="plain"
              icon={logOutOutline}
              label={t('signOut')}
              isLabelHidden
              onClick={() => void signOut()}
            />
          </div>
        )}
      </header>
      {!isOnline && (
        <div className={styles.offline}>
          <Notice tone="warning" title={t('offline')} />
        </div>
      )}
      <main>{children}</main>
    </div>
  );
}
