import { MOBILE_CLIENT_ID, MOBILE_REDIRECT_URI } from '@tinwire/protocol';
import { generateToken, hashToken } from '../auth/tokens';

type Fields = Record<string, string>;

export function postForm(url: string | URL, fields: Fields, headers?: Fields): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    headers,
    redirect: 'manual',
  });
}

export function getRedirectParameters(response: Response): Fields {
  return Object.fromEntries(new URL(response.headers.get('location') ?? '').searchParams);
}

/** The steps of the phone's sign-in, each of which a test can vary. */
export function createOAuthFlow(serverUrl: string) {
  const codeVerifier = generateToken();
  const client = { client_id: MOBILE_CLIENT_ID, redirect_uri: MOBILE_REDIRECT_URI };

  function buildAuthorizeUrl(parameters?: Fields): string {
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      code_challenge: hashToken(codeVerifier).toString('base64url'),
      code_challenge_method: 'S256',
      ...parameters,
    });
    return `${serverUrl}/oauth/authorize?${query.toString()}`;
  }

  async function requestTokens(fields: Fields) {
    const response = await postForm(`${serverUrl}/oauth/token`, { ...client, ...fields });
    return (await response.json()) as Fields;
  }

  return {
    buildAuthorizeUrl,
    async requestCode({ email, password }: { email: string; password: string }) {
      return getRedirectParameters(await postForm(buildAuthorizeUrl(), { email, password })).code;
    },
    exchangeCode: (code: string, fields?: Fields) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
        ...fields,
      }),
    refreshTokens: (refreshToken: string, fields?: Fields) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken, ...fields }),
  };
}
