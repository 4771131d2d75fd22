import {
  HEARTBEAT_INTERVAL_MS,
  PROTOCOL_VERSION,
  type DeviceFrame,
  type ServerFrame,
  type VariableDeclaration,
} from '@tinwire/protocol';
import { WebSocket } from 'ws';

interface ResendingBoardOptions {
  /** Tried in turn, as a load balancer would choose among them. */
  serverUrls: string[];
  token: string;
  variables: VariableDeclaration[];
  getRetryDelayMs?: (failureCount: number) => number;
}

const DEFAULT_RETRY_DELAY_MS = 200;

/**
 * The board's side of the protocol without a script, light enough to run by the thousand. It
 * reconnects, resends what is unacknowledged, sends heartbeats and echoes each `set`.
 */
export class ResendingBoard {
  isConnected = false;
  readonly unacknowledgedFrames = new Map<number, string>();
  private nextSequenceNumber = 1;
  private connectionCount = 0;
  private failureCount = 0;
  private retryTimer: NodeJS.Timeout | undefined;
  private webSocket: WebSocket;
  private readonly heartbeatTimer = setInterval(() => {
    if (this.isConnected) this.send({ type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);

  constructor(private readonly options: ResendingBoardOptions) {
    this.webSocket = this.connect();
  }

  /** True when the board is connected and the server has acknowledged every frame. */
  get isSynchronized(): boolean {
    return this.isConnected && this.unacknowledgedFrames.size === 0;
  }

  /** Adds a `sequenceNumber` to a telemetry or alert frame and sends it until it is acknowledged. */
  sendReliably(frame: object): void {
    const sequenceNumber = this.nextSequenceNumber++;
    const text = JSON.stringify({ sequenceNumber, ...frame });
    this.unacknowledgedFrames.set(sequenceNumber, text);
    if (this.isConnected) this.webSocket.send(text);
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.retryTimer);
    this.webSocket.removeAllListeners('close').terminate();
  }

  private send(frame: DeviceFrame): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  private connect(): WebSocket {
    const { serverUrls, token } = this.options;
    const serverUrl = serverUrls[this.connectionCount++ % serverUrls.length];
    return new WebSocket(`${serverUrl}/ws/device`, {
      headers: { authorization: `Bearer ${token}` },
    })
      .on('open', () =>
        this.send({ type: 'hello', protocolVersion: PROTOCOL_VERSION, firmwareVersion: '1.0.0' }),
      )
      .on('message', (data: Buffer) => this.receiveFrame(JSON.parse(String(data)) as ServerFrame))
      .on('error', () => (this.isConnected = false))
      .on('close', () => this.scheduleReconnect());
  }

  private scheduleReconnect(): void {
    this.isConnected = false;
    const delayMs = this.options.getRetryDelayMs?.(this.failureCount++) ?? DEFAULT_RETRY_DELAY_MS;
    this.retryTimer = setTimeout(() => (this.webSocket = this.connect()), delayMs);
  }

  private receiveFrame(frame: ServerFrame): void {
    if (frame.type === 'ack') this.unacknowledgedFrames.delete(frame.sequenceNumber);
    else if (frame.type === 'set') this.send({ ...frame, type: 'echo' });
    else if (frame.type === 'hello_ack') this.startSession();
  }

  private startSession(): void {
    this.isConnected = true;
    this.failureCount = 0;
    this.send({ type: 'script_status', state: 'running', path: 'main.tin' });
    this.send({ type: 'declare_variables', variables: this.options.variables });
    for (const text of this.unacknowledgedFrames.values()) this.webSocket.send(text);
  }
}
