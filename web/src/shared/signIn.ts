import { WEB_CLIENT_ID } from '@tinwire/protocol';
import {
  calculatePKCECodeChallenge,
  generateRandomCodeVerifier,
  generateRandomState,
  type AuthorizationServer,
} from 'oauth4webapi';
import { client } from './client';

const ATTEMPT_KEY = 'tinwire.signInAttempt';

/** Kept in this tab while the browser is on the hosted sign-in page. */
interface SignInAttempt {
  state: string;
  codeVerifier: string;
  returnUrl: string;
}

/** The server matches redirects exactly, but also serves the page at `/Editor/`. */
function getRedirectUri(): string {
  return location.origin + location.pathname.toLowerCase().replace(/\/$/, '');
}

/** The server accepts sign-ins only at its public address, but can have other host names. */
export async function redirectToPublicOrigin(): Promise<void> {
  const response = await fetch('/.well-known/oauth-authorization-server');
  const { issuer } = (await response.json()) as AuthorizationServer;
  const { origin } = new URL(issuer);
  if (origin !== location.origin) location.replace(origin + location.pathname + location.search);
}

export async function startSignIn(prompt?: 'create'): Promise<void> {
  const attempt: SignInAttempt = {
    state: generateRandomState(),
    codeVerifier: generateRandomCodeVerifier(),
    returnUrl: location.href,
  };
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: WEB_CLIENT_ID,
    redirect_uri: getRedirectUri(),
    state: attempt.state,
    code_challenge: await calculatePKCECodeChallenge(attempt.codeVerifier),
    code_challenge_method: 'S256',
    ...(prompt && { prompt }),
  });
  location.assign(`/oauth/authorize?${query}`);
}

/** Exchanges the authorization code in the address for tokens, if this tab asked for it. */
export async function completeSignIn(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const code = query.get('code');
  if (code === null) return;

  const attempt = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? 'null') as SignInAttempt | null;
  sessionStorage.removeItem(ATTEMPT_KEY);
  history.replaceState(null, '', attempt?.returnUrl ?? location.pathname);
  if (attempt?.state !== query.get('state')) return;

  const { codeVerifier } = attempt;
  await client.auth.exchangeCode({ code, codeVerifier, redirectUri: getRedirectUri() });
}

export async function signOut(): Promise<void> {
  client.socket.stop();
  await client.auth.signOut();
  location.assign(location.pathname);
}
