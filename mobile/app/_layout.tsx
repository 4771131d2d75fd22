import { Stack } from 'expo-router';
import { SessionEffects } from '../components/app/SessionEffects';
import { UiProviders } from '../components/app/UiProviders';
import { useSessionStore } from '../lib/auth/session';
import { usePendingRevocations } from '../lib/auth/usePendingRevocations';
import { SCREEN_OPTIONS } from '../lib/navigation';

export { RenderErrorScreen as ErrorBoundary } from '../components/app/RenderErrorScreen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.isSignedIn);
  usePendingRevocations();
  return (
    <UiProviders>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="devices/[id]" />
          <Stack.Screen name="onboarding" options={{ gestureEnabled: false }} />
          <Stack.Screen name="flash" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="offline-reference" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <SessionEffects />}
    </UiProviders>
  );
}
