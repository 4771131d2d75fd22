import { useTranslation } from 'react-i18next';
import { AboutSection } from '../../../components/settings/AboutSection';
import { AccountSection } from '../../../components/settings/AccountSection';
import { NotificationsSection } from '../../../components/settings/NotificationsSection';
import { PreferencesSection } from '../../../components/settings/PreferencesSection';
import { SignOutSection } from '../../../components/settings/SignOutSection';
import {
  LargeTitleHeader,
  OfflineBanner,
  QueryState,
  ScrollScreen,
  Skeleton,
} from '../../../components/ui';
import { useUser } from '../../../lib/api/user';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const userQuery = useUser();
  const header = (
    <>
      <LargeTitleHeader title={t('tabs.settings')} />
      <OfflineBanner />
    </>
  );
  return (
    <ScrollScreen header={header}>
      <QueryState query={userQuery} skeleton={<Skeleton height={196} />}>
        {(user) => <AccountSection user={user} />}
      </QueryState>
      <PreferencesSection />
      <NotificationsSection />
      <AboutSection />
      <SignOutSection />
    </ScrollScreen>
  );
}
