import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { Logger } from 'pino';
import { SECOND_MS } from '../runtime/clock';
import type { BusMessages } from './messages';
import { NotificationChannel } from './notificationChannel';

const ANNOUNCEMENT_INTERVAL_MS = 10 * SECOND_MS;
const PEER_TIMEOUT_MS = 60 * SECOND_MS;

type Topic = keyof BusMessages;

interface Envelope {
  instanceId: string;
  hasReconnected: boolean;
  messages: [Topic, unknown][];
}

/**
 * Delivers messages to this instance at once and to the others through PostgreSQL. Instances
 * announce themselves, so one that runs alone sends nothing but its announcements.
 */
export class EventBus {
  readonly instanceId = randomUUID();
  private readonly emitter = new EventEmitter();
  private readonly channel: NotificationChannel;
  private readonly peerSeenAt = new Map<string, number>();
  private outbox: Envelope | undefined;
  private lastSend = Promise.resolve();
  private announcementTimer: NodeJS.Timeout | undefined;

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.channel = new NotificationChannel(databaseUrl, logger, {
      onText: (text) => this.receiveEnvelope(text),
      onReconnect: () => (this.scheduleEnvelope().hasReconnected = true),
    });
  }

  async start(): Promise<void> {
    await this.channel.open();
    this.announcementTimer = setInterval(() => this.announce(), ANNOUNCEMENT_INTERVAL_MS);
    this.announce();
    await this.lastSend;
  }

  async stop(): Promise<void> {
    clearInterval(this.announcementTimer);
    await this.lastSend;
    await this.channel.close();
  }

  hasPeer(instanceId: string): boolean {
    return this.peerSeenAt.has(instanceId);
  }

  subscribe<T extends Topic>(topic: T, listener: (message: BusMessages[T]) => void): void {
    this.emitter.on(topic, listener);
  }

  publish<T extends Topic>(topic: T, message: BusMessages[T]): void {
    if (this.peerSeenAt.size > 0) this.scheduleEnvelope().messages.push([topic, message]);
    this.emitter.emit(topic, message);
  }

  private announce(): void {
    for (const [instanceId, seenAt] of this.peerSeenAt) {
      if (performance.now() - seenAt > PEER_TIMEOUT_MS) this.peerSeenAt.delete(instanceId);
    }
    this.scheduleEnvelope();
  }

  /** Returns the next envelope, which collects messages until the previous one has been sent. */
  private scheduleEnvelope(): Envelope {
    if (this.outbox) return this.outbox;
    const envelope: Envelope = { instanceId: this.instanceId, hasReconnected: false, messages: [] };
    this.outbox = envelope;
    this.lastSend = this.lastSend.then(async () => {
      await waitForNextTurn();
      this.outbox = undefined;
      await this.channel.send(JSON.stringify(envelope));
    });
    return envelope;
  }

  private receiveEnvelope(text: string): void {
    try {
      const { instanceId, hasReconnected, messages } = JSON.parse(text) as Envelope;
      if (hasReconnected || !this.hasPeer(instanceId)) this.announce();
      this.peerSeenAt.set(instanceId, performance.now());
      if (hasReconnected) this.publish('messages-lost', null);
      for (const [topic, message] of messages) this.emitter.emit(topic, message);
    } catch (error) {
      this.logger.error({ error }, 'Event bus message failed');
    }
  }
}
