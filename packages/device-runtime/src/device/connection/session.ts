import type { DeviceFrame, ServerFrame } from '@tinwire/protocol';
import { HEARTBEAT_INTERVAL_MS } from '@tinwire/protocol/limits';
import { startInterval } from '../../hardware/startInterval';
import type { Socket, System, Timer } from '../../hardware/system';
import type { ServerSettings } from '../storage/networkSettings';
import type { WallClock } from '../wallClock';

/** TCP reports an unreachable peer only after many minutes, so an overdue reply ends the session. */
const REPLY_TIMEOUT_MS = 25_000;

export interface SessionOptions {
  system: Pick<System, 'clock' | 'openSocket'>;
  wallClock: WallClock;
  server: ServerSettings;
  createHello: () => DeviceFrame;
  /** Receives every frame but `ack` and `heartbeat_ack`. */
  onFrame: (frame: ServerFrame) => void;
  onEnd: () => void;
}

/** A frame's sequence number, or 'clock' for `hello` and `heartbeat`, whose replies have the time. */
type ReplyKey = number | 'clock';

interface PendingReply {
  sentAtMs: number;
  onReply?: () => void;
}

/** One socket to the server, from `hello` until it closes or stops answering. */
export class Session {
  private socket: Socket | null = null;
  private heartbeatTimer: Timer | null = null;
  private nextSequenceNumber = 0;
  private readonly pendingReplies = new Map<ReplyKey, PendingReply>();

  constructor(private readonly options: SessionOptions) {}

  open(): void {
    const { system, server, createHello } = this.options;
    // Until hello replaces it, this entry times out a socket that never opens.
    this.expectReply('clock');
    this.heartbeatTimer = startInterval(
      system.clock,
      () => this.checkLiveness(),
      HEARTBEAT_INTERVAL_MS,
    );
    this.socket = system.openSocket({
      url: `${server.serverUrl.replace(/^http/, 'ws')}/ws/device`,
      headers: { Authorization: `Bearer ${server.deviceToken}` },
      onOpen: () => {
        this.expectReply('clock');
        this.sendFrame(createHello());
      },
      onMessage: (text) => this.receiveFrame(JSON.parse(text) as ServerFrame),
      onClose: () => this.end(),
    });
  }

  close(): void {
    this.heartbeatTimer?.cancel();
    this.socket?.close();
    this.socket = null;
  }

  sendFrame(frame: DeviceFrame): void {
    this.socket?.send(JSON.stringify(frame, replaceUnstorableText));
  }

  /** Sends a frame that the server acknowledges once it is committed. */
  sendSequencedFrame(
    createFrame: (sequenceNumber: number) => DeviceFrame,
    onAck: () => void,
  ): void {
    const sequenceNumber = this.nextSequenceNumber++;
    this.expectReply(sequenceNumber, onAck);
    this.sendFrame(createFrame(sequenceNumber));
  }

  private receiveFrame(frame: ServerFrame): void {
    if (frame.type === 'ack') return this.takeReply(frame.sequenceNumber)?.onReply?.();
    if (frame.type === 'heartbeat_ack') return this.setTime(frame.serverTime);
    if (frame.type === 'hello_ack') this.setTime(frame.serverTime);
    this.options.onFrame(frame);
  }

  private setTime(serverTime: number): void {
    const reply = this.takeReply('clock');
    if (reply) this.options.wallClock.setTime(serverTime, this.getAgeMs(reply));
  }

  private checkLiveness(): void {
    const replies = [...this.pendingReplies.values()];
    if (replies.some((reply) => this.getAgeMs(reply) >= REPLY_TIMEOUT_MS)) {
      this.end();
    } else if (!this.pendingReplies.has('clock')) {
      this.expectReply('clock');
      this.sendFrame({ type: 'heartbeat' });
    }
  }

  private expectReply(key: ReplyKey, onReply?: () => void): void {
    this.pendingReplies.set(key, { sentAtMs: this.options.system.clock.getUptimeMs(), onReply });
  }

  private takeReply(key: ReplyKey): PendingReply | undefined {
    const reply = this.pendingReplies.get(key);
    this.pendingReplies.delete(key);
    return reply;
  }

  private getAgeMs(reply: PendingReply): number {
    return this.options.system.clock.getUptimeMs() - reply.sentAtMs;
  }

  private end(): void {
    this.close();
    this.options.onEnd();
  }
}

/** The server refuses NUL and unpaired surrogates, which a script can read from a bus or the web. */
function replaceUnstorableText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD') : value;
}
