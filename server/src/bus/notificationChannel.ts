import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../runtime/clock';

const CHANNEL_NAME = 'tinwire';
/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. The rest is for the header. */
const CHUNK_LENGTH = 7900;
const TIMEOUT_MS = 15 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;

interface ChannelListener {
  onText(text: string): void;
  /** Texts in both directions may have been lost before this call. */
  onReconnect(): void;
}

function splitIntoPayloads(text: string): string[] {
  const encoded = Buffer.from(text).toString('base64');
  const chunkCount = Math.ceil(encoded.length / CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const remainingCount = chunkCount - index - 1;
    return `${remainingCount}:${encoded.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)}`;
  });
}

/**
 * Carries text of any length to the other instances over LISTEN/NOTIFY. The chunks of a text are
 * sent in one transaction, which PostgreSQL delivers in order and uninterrupted.
 */
export class NotificationChannel {
  private client: pg.Client | undefined;
  private isOpen = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly listener: ChannelListener,
  ) {}

  async open(): Promise<void> {
    this.isOpen = true;
    await this.connect();
  }

  async close(): Promise<void> {
    this.isOpen = false;
    await this.client?.end();
  }

  /** Never rejects: a text that cannot be sent is dropped, and `onReconnect` follows. */
  async send(text: string): Promise<void> {
    const { client } = this;
    await client
      ?.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
        CHANNEL_NAME,
        splitIntoPayloads(text),
      ])
      .catch((error: unknown) => this.handleConnectionError(client, error));
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (error) => this.handleConnectionError(client, error));
    try {
      await client.connect();
      await this.listen(client);
      if (this.isOpen) this.client = client;
    } finally {
      if (this.client !== client) await client.end();
    }
  }

  private async listen(client: pg.Client): Promise<void> {
    const { rows } = await client.query<{ pid: number }>('SELECT pg_backend_pid() AS pid');
    const ownProcessId = rows[0]?.pid;
    let encoded = '';
    client.on('notification', ({ processId, payload = '' }) => {
      if (processId === ownProcessId) return;
      const [remainingCount, chunk] = payload.split(':');
      encoded += chunk;
      if (remainingCount !== '0') return;
      const text = Buffer.from(encoded, 'base64').toString();
      encoded = '';
      this.listener.onText(text);
    });
    await client.query(`LISTEN ${CHANNEL_NAME}`);
  }

  private handleConnectionError(client: pg.Client, error: unknown): void {
    if (client !== this.client || !this.isOpen) return;
    this.logger.warn({ error }, 'Event bus connection lost');
    this.client = undefined;
    void client.end();
    void this.reconnect();
  }

  private async reconnect(): Promise<void> {
    while (this.isOpen && !this.client) {
      await this.connect().catch(() => sleep(RECONNECT_DELAY_MS));
    }
    if (!this.isOpen) return;
    this.logger.info('Event bus reconnected');
    this.listener.onReconnect();
  }
}
