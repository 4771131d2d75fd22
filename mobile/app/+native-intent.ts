import { MOBILE_REDIRECT_URI } from '@tinwire/protocol';

/** The sign-in redirect belongs to expo-auth-session. Null keeps the router where it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(MOBILE_REDIRECT_URI) ? null : path;
}
