import type { TokenStore } from '@tinwire/client';
import type { Flasher } from '@tinwire/flasher';
import type { Position } from '@tinwire/protocol';
import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { PushGateway } from './pushGateway';

export interface TrackMapProps {
  /** In time order and never empty. The last position gets the marker. */
  track: readonly Position[];
  /** Allows panning and zooming. */
  interactive?: boolean;
}

/** The body of the response to a GET request, which may be too large to hold in memory. */
export interface RemoteContent {
  url: string;
  headers: Record<string, string>;
}

export interface SharedFile {
  filename: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer> | RemoteContent;
}

/** What an entry point hands to `registerApp`. */
export interface Services {
  /** Without a trailing slash. */
  serverUrl: string;
  tokenStore: TokenStore;
  pushGateway: PushGateway;
  /** Null on a phone without USB serial. */
  flasher: Flasher | null;
  /** Fills its parent. */
  TrackMap: ComponentType<TrackMapProps>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
