import Ionicons from '@expo/vector-icons/Ionicons';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { TokenStore } from '@tinwire/client';
import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';
import { CODE_FONT_FAMILY } from '../constants/typography';
import { queryClient, restoreQueryCache } from './api/queryClient';
import { startSession } from './auth/session';
import { useLocaleStore } from './i18n/locale';
import type { Services } from './services/services';
import { selectIsOnline, useConnectionStore } from './stores/connection';
import { restoreReadings } from './stores/readings';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's syntax for an asset
const CODE_FONT = require('../assets/fonts/JetBrainsMono-NoLigatures.ttf') as number;

function watchConnectivity(serverUrl: string): void {
  // NetInfo would probe a Google address. The socket tells whether the server is reachable.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ hasNetwork: isConnected !== false }),
  );
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state) => setOnline(selectIsOnline(state))),
  );
  AppState.addEventListener('change', (appState) => focusManager.setFocused(appState === 'active'));
}

async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [tokens] = await Promise.allSettled([
    tokenStore.loadTokens(),
    restoreQueryCache(),
    restoreReadings(),
  ]);
  if (tokens.status === 'fulfilled' && tokens.value) {
    startSession({ isNewSession: false });
  } else {
    // A backup restores the cache without the tokens, and the next user may be someone else.
    queryClient.clear();
  }
}

/** Runs once behind the splash screen. A step that fails leaves its defaults in place. */
export async function prepareApp({ serverUrl, tokenStore }: Services): Promise<void> {
  watchConnectivity(serverUrl);
  await Promise.allSettled([
    restoreSession(tokenStore),
    useLocaleStore.persist.rehydrate(),
    loadAsync({ [CODE_FONT_FAMILY]: CODE_FONT }),
    Ionicons.loadFont(),
  ]);
}
