import {
  appEventSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type AppEvent,
  type AppFrame,
} from '@tinwire/protocol';
import type { Auth } from './auth';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;
const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 8_000;

/** `connecting` lasts for the first attempt only, so that one quick reconnect is not an outage. */
export type SocketStatus = 'connecting' | 'connected' | 'disconnected';

export type AppEventOf<Type extends AppEvent['type']> = Extract<AppEvent, { type: Type }>;

/** The connection to /ws/app. Between `start` and `stop` it reconnects with jittered backoff. */
export class AppSocket {
  private readonly url: string;
  private readonly auth: Auth;
  private readonly eventListeners = new Set<(event: AppEvent) => void>();
  private readonly statusListeners = new Set<(status: SocketStatus) => void>();
  private status: SocketStatus = 'disconnected';
  private isStarted = false;
  private webSocket: WebSocket | null = null;
  private failureCount = 0;
  /** Runs the one pending step: a reconnect, a ping, or the timeout of a response. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(serverUrl: string, auth: Auth) {
    this.url = `${serverUrl.replace(/^http/, 'ws')}/ws/app`;
    this.auth = auth;
  }

  start(): void {
    this.isStarted = true;
    this.failureCount = 0;
    this.setStatus('connecting');
    this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.disconnect();
    this.setStatus('disconnected');
  }

  /** Skips the backoff, or probes an open connection, which may have died without a close event. */
  checkConnection(): void {
    if (this.status === 'connected') {
      this.sendPing();
    } else if (this.isStarted) {
      this.connect();
    }
  }

  /** Returns false while there is no connection. A frame is never queued. */
  send(frame: AppFrame): boolean {
    if (this.status !== 'connected') {
      return false;
    }
    this.webSocket?.send(JSON.stringify(frame));
    return true;
  }

  /** Returns the function that unsubscribes. `auth_ack` marks each new connection. */
  subscribe<Type extends AppEvent['type']>(
    type: Type,
    listener: (event: AppEventOf<Type>) => void,
  ): () => void {
    const hasType = (event: AppEvent): event is AppEventOf<Type> => event.type === type;
    const filterEvent = (event: AppEvent) => {
      if (hasType(event)) {
        listener(event);
      }
    };
    this.eventListeners.add(filterEvent);
    return () => this.eventListeners.delete(filterEvent);
  }

  subscribeToStatus(listener: (status: SocketStatus) => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  private connect(): void {
    this.disconnect();
    const webSocket = new WebSocket(this.url);
    this.webSocket = webSocket;
    this.replaceTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    // Without a token no auth frame is sent, and the response timeout ends the attempt.
    webSocket.onopen = () => void this.authenticate(webSocket).catch(() => null);
    webSocket.onmessage = (message) => this.handleFrame(String(message.data));
    webSocket.onclose = () => this.scheduleReconnect();
  }

  private async authenticate(webSocket: WebSocket): Promise<void> {
    const accessToken = await this.auth.getAccessToken();
    webSocket.addEventListener('close', ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE && this.isStarted) {
        // After a failed refresh, the next attempt is refused too and refreshes again.
        this.auth.refreshAccessToken(accessToken).catch(() => null);
      }
    });
    webSocket.send(JSON.stringify({ type: 'auth', accessToken } satisfies AppFrame));
  }

  private handleFrame(text: string): void {
    const items = [JSON.parse(text) as unknown].flat();
    for (const item of items) {
      // A newer server may send events that this version does not know.
      const event = appEventSchema.safeParse(item).data;
      if (event) {
        this.handleEvent(event);
      }
    }
  }

  private handleEvent(event: AppEvent): void {
    if (event.type === 'auth_ack') {
      this.setStatus('connected');
      this.sendPing();
    } else if (event.type === 'pong') {
      this.failureCount = 0;
      this.replaceTimer(() => this.sendPing(), PING_INTERVAL_MS);
    }
    this.eventListeners.forEach((listener) => listener(event));
  }

  private sendPing(): void {
    this.replaceTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.send({ type: 'ping' });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    // Jitter keeps all phones from reconnecting at once after a server restart.
    this.replaceTimer(() => this.connect(), (backoffMs * (1 + Math.random())) / 2);
    this.setStatus(this.status === 'connected' ? 'connecting' : 'disconnected');
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.webSocket) {
      this.webSocket.onopen = null;
      this.webSocket.onmessage = null;
      this.webSocket.onclose = null;
      this.webSocket.close();
      this.webSocket = null;
    }
  }

  private replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setStatus(status: SocketStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.statusListeners.forEach((listener) => listener(status));
    }
  }
}
