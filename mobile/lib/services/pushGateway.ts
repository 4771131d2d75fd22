import type { PushToken } from '@tinwire/protocol';

export interface ReceivedPush {
  deviceId: string;
  /** False for a push that arrived while the app was open. */
  wasTapped: boolean;
}

type Unsubscribe = () => void;

/** The phone's side of push notifications. */
export interface PushGateway {
  platform: PushToken['platform'];
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog if the system still allows it. Resolves to whether it was granted. */
  requestPermission(): Promise<boolean>;
  /** Needs the permission. Rejects when the phone cannot register with its push service. */
  getToken(): Promise<string>;
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  /** The first handler also receives the push whose tap launched the app. */
  onReceive(handler: (push: ReceivedPush) => void): Unsubscribe;
}
