import type { User } from '@tinwire/protocol';
import i18next from 'i18next';
import { createContext, use } from 'react';
import { client, tokenStore } from './client';
import { startLiveUpdates } from './liveUpdates';
import { completeSignIn, redirectToPublicOrigin } from './signIn';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser must be called below renderPage');
  return user;
}

/** Returns the signed-in user, or null when this browser has no tokens. */
export async function startSession(): Promise<User | null> {
  await completeSignIn();
  if (!(await tokenStore.loadTokens())) {
    await redirectToPublicOrigin();
    return null;
  }

  const user = await fetchUser();
  await i18next.changeLanguage(user.locale);
  startLiveUpdates();
  return user;
}

/** An account that was created in the browser takes its time zone from it. */
async function fetchUser(): Promise<User> {
  const user = await client.api.request('getUser');
  if (user.timeZone !== null) return user;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  // The page must also open in a browser whose time zone the server refuses, such as Etc/Unknown.
  return client.api.request('updateUser', { body: { timeZone } }).catch(() => user);
}
