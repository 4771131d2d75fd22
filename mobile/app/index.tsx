import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EdgeToEdgeScreen, LargeTitleHeader, SkeletonList } from '../components/ui';
import { useDevices } from '../lib/api/devices';
import { useSessionStore } from '../lib/auth/session';

export default function StartScreen() {
  const { isSignedIn, isNewSession } = useSessionStore();
  if (!isSignedIn) {
    return <Redirect href="/sign-in" />;
  }
  return isNewSession ? <RedirectAfterSignIn /> : <Redirect href="/devices" />;
}

/** Opens Devices, with the First Board Guide on top for an account that has no board. */
function RedirectAfterSignIn() {
  const { t } = useTranslation();
  const { data: devices, isPending, isPaused } = useDevices();
  const isWaiting = isPending && !isPaused;
  const hasNoDevices = devices?.length === 0;

  useFocusEffect(
    useCallback(() => {
      if (isWaiting) {
        return;
      }
      router.replace('/devices');
      if (hasNoDevices) {
        router.push('/onboarding');
      }
    }, [isWaiting, hasNoDevices]),
  );

  return (
    <EdgeToEdgeScreen header={<LargeTitleHeader title={t('tabs.devices')} />}>
      <SkeletonList />
    </EdgeToEdgeScreen>
  );
}
