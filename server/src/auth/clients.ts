import { MOBILE_CLIENT_ID, MOBILE_REDIRECT_URI, WEB_CLIENT_ID } from '@tinwire/protocol';
import type { ServerSettings } from '../context';

/** Lists the redirects of an OAuth client. An unknown client has none. */
export function listRedirectUris(settings: ServerSettings, clientId: unknown): string[] {
  switch (clientId) {
    case MOBILE_CLIENT_ID:
      return [MOBILE_REDIRECT_URI, ...(settings.extraRedirectUris ?? [])];
    case WEB_CLIENT_ID:
      return [`${settings.publicUrl}/editor`, `${settings.publicUrl}/flash`];
    default:
      return [];
  }
}
