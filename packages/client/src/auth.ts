import { tokenResponseSchema } from '@tinwire/protocol';
import { ApiError } from './apiError';
import { fetchBytes, parseJsonBytes } from './http';
import type { Tokens, TokenStore } from './tokenStore';

/** RFC 6749, section 5.2: the status of `invalid_grant`. */
const REJECTED_GRANT_STATUS = 400;
const REVOKE_TIMEOUT_MS = 3_000;

export interface ClientOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  clientId: string;
  tokenStore: TokenStore;
  /** Called when the server rejects the refresh token, and never for a network error or a 5xx. */
  onSessionExpired: () => void;
}

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Owns the tokens of one sign-in, and the refresh that REST calls and the socket share. */
export class Auth {
  private readonly options: ClientOptions;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(options: ClientOptions) {
    this.options = options;
  }

  async exchangeCode({ code, codeVerifier, redirectUri }: AuthorizationGrant): Promise<void> {
    const tokens = await this.requestTokens({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    await this.saveTokens(tokens);
  }

  async getAccessToken(): Promise<string> {
    this.tokens ??= await this.options.tokenStore.loadTokens();
    if (!this.tokens) {
      throw createUnauthorizedError();
    }
    return this.tokens.accessToken;
  }

  /** Returns a successor to `rejectedAccessToken`. Concurrent callers share one request. */
  refreshAccessToken(rejectedAccessToken: string): Promise<string> {
    this.pendingRefresh ??= this.enqueueTask(() => this.rotateTokens(rejectedAccessToken)).finally(
      () => {
        this.pendingRefresh = null;
      },
    );
    return this.pendingRefresh;
  }

  /** Works offline too. The revocation then stays pending for `revokePendingTokens`. */
  async signOut(): Promise<void> {
    await this.enqueueTask(async () => {
      await this.addPendingRevocation();
      await this.clearTokens();
    });
    await this.revokePendingTokens();
  }

  /** Returns false if a revocation failed and must be repeated later. */
  async revokePendingTokens(): Promise<boolean> {
    const { tokenStore } = this.options;
    for (const token of await tokenStore.loadPendingRevocations()) {
      try {
        await this.postForm('/oauth/revoke', { token }, REVOKE_TIMEOUT_MS);
      } catch {
        return false;
      }
      // Another sign-out may have added a token in the meantime.
      const pendingTokens = await tokenStore.loadPendingRevocations();
      await tokenStore.savePendingRevocations(pendingTokens.filter((other) => other !== token));
    }
    return true;
  }

  /** Tasks run one at a time: a refresh that overlapped a sign-out would store its tokens again. */
  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => null);
    return result;
  }

  private async addPendingRevocation(): Promise<void> {
    const { tokenStore } = this.options;
    const tokens = await tokenStore.loadTokens();
    if (tokens) {
      const pendingTokens = await tokenStore.loadPendingRevocations();
      await tokenStore.savePendingRevocations([...pendingTokens, tokens.refreshToken]);
    }
  }

  private async rotateTokens(rejectedAccessToken: string): Promise<string> {
    // An earlier caller, or another browser tab, may have rotated them already.
    this.tokens = await this.options.tokenStore.loadTokens();
    if (!this.tokens) {
      return this.expireSession();
    }
    if (this.tokens.accessToken !== rejectedAccessToken) {
      return this.tokens.accessToken;
    }
    try {
      const fields = { grant_type: 'refresh_token', refresh_token: this.tokens.refreshToken };
      const tokens = await this.requestTokens(fields);
      await this.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === REJECTED_GRANT_STATUS) {
        return this.expireSession();
      }
      throw error;
    }
  }

  private async expireSession(): Promise<never> {
    await this.clearTokens();
    this.options.onSessionExpired();
    throw createUnauthorizedError();
  }

  private saveTokens(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
    return this.options.tokenStore.saveTokens(tokens);
  }

  private async clearTokens(): Promise<void> {
    await this.options.tokenStore.clearTokens();
    this.tokens = null;
  }

  private async requestTokens(fields: Record<string, string>): Promise<Tokens> {
    const body = await this.postForm('/oauth/token', fields);
    const response = tokenResponseSchema.parse(parseJsonBytes(body));
    return { accessToken: response.access_token, refreshToken: response.refresh_token };
  }

  private postForm(path: string, fields: Record<string, string>, timeoutMs?: number) {
    return fetchBytes(this.options.serverUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...fields, client_id: this.options.clientId }).toString(),
      timeoutMs,
    });
  }
}

function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'No valid tokens are stored', 401);
}
