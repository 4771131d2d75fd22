import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushGateway, ReceivedPush } from '@tinwire/mobile/lib/services/pushGateway';

/** Holds `granted` or `denied` once the user has answered. A denial is final, as on a phone. */
const PERMISSION_KEY = 'tinwire.dev.pushPermission';

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Registers with the dev server's FCM stand-in. `emitPush` and `changeToken` play the system. */
export class FakePushGateway implements PushGateway {
  readonly platform = 'android';
  private token = 'dev-phone';
  private readonly pushHandlers = new Set<(push: ReceivedPush) => void>();
  private readonly tokenHandlers = new Set<(token: string) => void>();

  async hasPermission(): Promise<boolean> {
    return (await AsyncStorage.getItem(PERMISSION_KEY)) === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    const answer = (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'granted';
    await AsyncStorage.setItem(PERMISSION_KEY, answer);
    return this.hasPermission();
  }

  getToken(): Promise<string> {
    return Promise.resolve(this.token);
  }

  onTokenChange(handler: (token: string) => void): () => void {
    return addHandler(this.tokenHandlers, handler);
  }

  onReceive(handler: (push: ReceivedPush) => void): () => void {
    return addHandler(this.pushHandlers, handler);
  }

  emitPush(push: ReceivedPush): void {
    for (const handler of this.pushHandlers) handler(push);
  }

  changeToken(token: string): void {
    this.token = token;
    for (const handler of this.tokenHandlers) handler(token);
  }
}
