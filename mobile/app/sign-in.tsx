import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInIllustration } from '../components/auth/SignInIllustration';
import { Wordmark } from '../components/auth/Wordmark';
import { Banner, Button, ScrollScreen, Text } from '../components/ui';
import { spacing } from '../constants/theme';
import { useSessionStore } from '../lib/auth/session';
import { useSignIn } from '../lib/auth/useSignIn';
import { describeError } from '../lib/errors';
import { useIsOnline } from '../lib/stores/connection';

export default function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const hasExpired = useSessionStore((state) => state.signOutReason === 'expired');
  const signIn = useSignIn();
  const pendingPage = signIn.isPending ? signIn.variables : null;

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <Wordmark />
      <SignInIllustration />
      <Text variant="title" align="center">
        {t('tagline')}
      </Text>
      <View style={styles.actions}>
        {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message={t('offline')} />}
        {isOnline && signIn.isError && (
          <Banner tone="error" message={describeError(signIn.error)} />
        )}
        {isOnline && signIn.isIdle && hasExpired && (
          <Banner tone="info" message={t('common:errors.unauthorized')} />
        )}
        <Button
          label={t('signIn')}
          disabled={!isOnline}
          loading={pendingPage === 'sign-in'}
          onPress={() => signIn.mutate('sign-in')}
        />
        <Button
          variant="secondary"
          label={t('createAccount')}
          disabled={!isOnline}
          loading={pendingPage === 'sign-up'}
          onPress={() => signIn.mutate('sign-up')}
        />
        <Button
          variant="plain"
          icon="book-outline"
          label={t('openReference')}
          onPress={() => router.push('/offline-reference')}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  actions: { gap: spacing.md, paddingTop: spacing.sm },
});
