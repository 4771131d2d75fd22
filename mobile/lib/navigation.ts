import { router } from 'expo-router';
import { useSessionStore } from './auth/session';

/** Every screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };

/** A screen opened by a link or a notification has no history, so it leads to the start screen. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(useSessionStore.getState().isSignedIn ? '/devices' : '/sign-in');
  }
}
