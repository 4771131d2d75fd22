import {
  appFrameSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type AppEvent,
  type AppFrame,
} from '@tinwire/protocol';
import { z } from 'zod';
import { findSession, type Session } from '../auth/sessions';
import { ApiError, describeValidationError } from '../http/apiError';
import { convertToApiError } from '../http/errorHandler';
import type { Infrastructure } from '../infrastructure';
import { APP_FRAME_RATE_LIMIT } from '../limits';
import { SECOND_MS } from '../runtime/clock';
import { TokenBucket } from '../runtime/tokenBucket';
import { CLOSE_CODES, type FrameSocket } from './frameSocket';

export const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
export const PING_INTERVAL_MS = 30 * SECOND_MS;
const MAX_UNANSWERED_PING_COUNT = 2;

const commandIdSchema = z.object({ commandId: z.string() });

export type SetCommand = Extract<AppFrame, { type: 'set' }> & {
  userId: string;
  receivedAt: number;
};

export interface AppConnectionListener {
  onAuthenticated(connection: AppConnection, session: Session): void;
  onSet(command: SetCommand): Promise<void>;
}

/** One socket on /ws/app. */
export class AppConnection {
  session: Session | undefined;
  private readonly frameLimiter = new TokenBucket(APP_FRAME_RATE_LIMIT);
  private readonly openedAt: number;
  private pingedAt: number;
  private unansweredPingCount = 0;

  constructor(
    private readonly infrastructure: Infrastructure,
    readonly socket: FrameSocket,
    private readonly listener: AppConnectionListener,
  ) {
    this.openedAt = this.pingedAt = infrastructure.clock.now();
    this.socket.onFrame((frame) => {
      const receivedAt = infrastructure.clock.now();
      this.socket.enqueue(() =>
        this.handleFrame(frame, receivedAt).catch((error) => this.reportError(frame, error)),
      );
    });
    socket.webSocket.on('pong', () => (this.unansweredPingCount = 0));
  }

  /** Closes a socket that never authenticated, or whose peer has stopped answering pings. */
  checkLiveness(now: number): void {
    if (!this.session && now - this.openedAt >= AUTH_TIMEOUT_MS) {
      this.socket.close(UNAUTHORIZED_CLOSE_CODE, 'No auth frame arrived');
    }
    if (now - this.pingedAt < PING_INTERVAL_MS) return;
    this.pingedAt = now;
    if (this.unansweredPingCount++ < MAX_UNANSWERED_PING_COUNT) this.socket.webSocket.ping();
    else this.socket.webSocket.terminate();
  }

  private async handleFrame(input: unknown, receivedAt: number): Promise<void> {
    const { data: frame, error } = appFrameSchema.safeParse(input);
    if (!this.session) return this.authenticate(frame);
    if (!this.frameLimiter.tryConsume(1, receivedAt)) {
      const { perSecond } = APP_FRAME_RATE_LIMIT;
      throw new ApiError('rate-limited', `A socket may send ${perSecond} frames a second`);
    }
    if (error) throw new ApiError('invalid-request', describeValidationError(error));

    switch (frame.type) {
      case 'auth':
        throw new ApiError('invalid-request', 'The socket is already authenticated');
      case 'ping':
        return this.send({ type: 'pong', serverTime: receivedAt });
      case 'set':
        return this.listener.onSet({ ...frame, userId: this.session.userId, receivedAt });
    }
  }

  private async authenticate(frame: AppFrame | undefined): Promise<void> {
    const { database, clock } = this.infrastructure;
    if (frame?.type === 'auth' && this.socket.isOpen) {
      this.session = await findSession(database, frame.accessToken, clock.now());
    }
    if (!this.session) {
      this.socket.close(UNAUTHORIZED_CLOSE_CODE, 'The first frame must be auth with a valid token');
    } else if (this.socket.isOpen) {
      this.listener.onAuthenticated(this, this.session);
      this.send({ type: 'auth_ack' });
    }
  }

  private reportError(frame: unknown, error: unknown): void {
    const { code, message } = convertToApiError(error, this.infrastructure.logger);
    if (!this.session) this.socket.close(CLOSE_CODES.internalError, 'Authentication failed');
    this.send({ type: 'error', code, message, ...commandIdSchema.safeParse(frame).data });
  }

  private send(event: AppEvent): void {
    this.socket.sendText(JSON.stringify(event));
  }
}
