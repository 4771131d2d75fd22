import { endpoints, type PushToken } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import type { PushSenders } from './pushSender';
import { savePushToken } from './queries';

export function registerPushRoutes({ api, database }: ServerContext, senders: PushSenders): void {
  const platforms = Object.keys(senders) as PushToken['platform'][];

  api.register(endpoints.getPushStatus, () => ({ platforms }));

  api.register(endpoints.registerPushToken, ({ sessionId, body }) =>
    savePushToken(database, sessionId, body),
  );
}
