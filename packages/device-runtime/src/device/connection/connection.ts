import type { DeviceFrame, ServerFrame } from '@tinwire/protocol';
import type { System, Timer, WifiCredentials } from '../../hardware/system';
import type { ServerSettings } from '../storage/networkSettings';
import type { WallClock } from '../wallClock';
import { Session } from './session';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface ConnectionListener {
  createHello(): DeviceFrame;
  /** The server has accepted `hello`, and the time is known. */
  handleOnline(session: Session): void;
  handleFrame(frame: ServerFrame, session: Session): void;
  handleOffline(): void;
}

interface ConnectionTarget {
  wifi: WifiCredentials;
  server: ServerSettings;
  /** Called when an attempt comes online, and when it fails or ends. */
  onAttemptResult?: (isOnline: boolean) => void;
}

/** Keeps a session open: joins Wi-Fi, opens the socket, and starts again after any failure. */
export class Connection {
  private target: ConnectionTarget | null = null;
  private session: Session | null = null;
  private retryTimer: Timer | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private hasHelloAck = false;

  constructor(
    private readonly system: System,
    private readonly wallClock: WallClock,
    private readonly listener: ConnectionListener,
  ) {}

  get isOnline(): boolean {
    return this.hasHelloAck;
  }

  start(target: ConnectionTarget): void {
    this.stop();
    this.target = target;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    void this.connect(target);
  }

  stop(): void {
    this.target = null;
    this.retryTimer?.cancel();
    this.closeSession();
  }

  private async connect(target: ConnectionTarget): Promise<void> {
    const { wifi } = this.system;
    const hasWifi =
      wifi.getRssi() !== null || (await wifi.joinNetwork(target.wifi)) === 'connected';
    if (this.target !== target) return;
    if (hasWifi) this.openSession(target);
    else this.scheduleRetry(target);
  }

  private openSession(target: ConnectionTarget): void {
    const session: Session = new Session({
      system: this.system,
      wallClock: this.wallClock,
      server: target.server,
      createHello: () => this.listener.createHello(),
      onFrame: (frame) => {
        this.listener.handleFrame(frame, session);
        if (frame.type === 'hello_ack') this.goOnline(session, target);
      },
      onEnd: () => this.scheduleRetry(target),
    });
    this.session = session;
    session.open();
  }

  private goOnline(session: Session, target: ConnectionTarget): void {
    this.hasHelloAck = true;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.listener.handleOnline(session);
    target.onAttemptResult?.(true);
  }

  /** The jitter keeps the boards of a restarted server from all returning at the same moment. */
  private scheduleRetry(target: ConnectionTarget): void {
    this.closeSession();
    const delayMs = Math.round((this.retryDelayMs * (1 + this.system.getRandom())) / 2);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    this.retryTimer = this.system.clock.setTimeout(() => void this.connect(target), delayMs);
    target.onAttemptResult?.(false);
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
    if (!this.hasHelloAck) return;
    this.hasHelloAck = false;
    this.listener.handleOffline();
  }
}
