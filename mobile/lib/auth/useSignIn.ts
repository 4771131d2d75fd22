import { useMutation } from '@tanstack/react-query';
import { MOBILE_CLIENT_ID, MOBILE_REDIRECT_URI } from '@tinwire/protocol';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { useClient } from '../api/client';
import { useLocale } from '../i18n/locale';
import { useServices } from '../services/services';
import { startSession } from './session';

/** Runs the authorization-code flow with PKCE on the server's sign-in or sign-up page. */
export function useSignIn() {
  const { serverUrl } = useServices();
  const { auth } = useClient();
  const locale = useLocale();

  async function signIn(page: 'sign-in' | 'sign-up'): Promise<void> {
    const redirectUri = makeRedirectUri({ native: MOBILE_REDIRECT_URI, path: 'auth' });
    const request = new AuthRequest({
      clientId: MOBILE_CLIENT_ID,
      redirectUri,
      extraParams: { ui_locales: locale, ...(page === 'sign-up' && { prompt: 'create' }) },
    });
    const result = await request.promptAsync(
      { authorizationEndpoint: `${serverUrl}/oauth/authorize` },
      { preferEphemeralSession: true },
    );
    if (result.type === 'error') {
      throw new Error('The authorization request failed', { cause: result.error });
    }
    // Every other result means that the user closed the page.
    if (result.type === 'success' && result.params.code && request.codeVerifier) {
      await auth.exchangeCode({
        code: result.params.code,
        codeVerifier: request.codeVerifier,
        redirectUri,
      });
      startSession({ isNewSession: true });
    }
  }

  return useMutation({ mutationFn: signIn });
}
