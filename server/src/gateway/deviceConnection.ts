import { randomUUID } from 'node:crypto';
import type {
  CodedMessage,
  DeviceFrame,
  DeviceRequest,
  DeviceResponse,
  MessageParameters,
  RefusalCode,
  ServerFrame,
} from '@tinwire/protocol';
import { isDataError } from '../database/database';
import type { Infrastructure } from '../infrastructure';
import { DEVICE_FRAME_RATE_LIMIT } from '../limits';
import { MINUTE_MS } from '../runtime/clock';
import { TokenBucket } from '../runtime/tokenBucket';
import { CLOSE_CODES, type FrameSocket } from '../sockets/frameSocket';
import { parseDeviceFrame } from './parseDeviceFrame';
import { createErrorResponse, PendingRequests } from './pendingRequests';

const REFUSAL_REPORT_INTERVAL_MS = MINUTE_MS;

export interface DeviceIdentity {
  deviceId: string;
  ownerId: string;
}

export interface DeviceConnectionListener {
  onFrame(frame: DeviceFrame, connection: DeviceConnection): Promise<void> | void;
  onHeartbeat(connection: DeviceConnection): void;
  onRefusal(message: CodedMessage, connection: DeviceConnection): void;
}

/** One socket on /ws/device. */
export class DeviceConnection implements DeviceIdentity {
  readonly connectionId = randomUUID();
  readonly deviceId: string;
  readonly ownerId: string;
  lastHeartbeatAt: number;
  private hasReceivedHello = false;
  private hasFailed = false;
  private readonly frameLimiter = new TokenBucket(DEVICE_FRAME_RATE_LIMIT);
  private readonly pendingRequests = new PendingRequests();
  private readonly refusalReportedAt: Partial<Record<RefusalCode, number>> = {};

  constructor(
    private readonly infrastructure: Infrastructure,
    readonly socket: FrameSocket,
    identity: DeviceIdentity,
    private readonly listener: DeviceConnectionListener,
  ) {
    this.deviceId = identity.deviceId;
    this.ownerId = identity.ownerId;
    this.lastHeartbeatAt = infrastructure.clock.now();
    socket.onFrame((input) => this.receiveFrame(input));
    socket.webSocket.on('close', () => this.pendingRequests.failAll('device-offline'));
    socket.webSocket.on('error', ({ message }) =>
      this.reportRefusal('frame-invalid', { reason: message }),
    );
  }

  send(frame: ServerFrame): void {
    this.socket.sendText(JSON.stringify(frame));
  }

  /** Tells the board to stop resending a frame: it is committed, or it is refused for good. */
  acknowledgeFrame(sequenceNumber: number): void {
    this.send({ type: 'ack', sequenceNumber });
  }

  async sendRequest(
    request: DeviceRequest & { requestId: string },
    timeoutMs: number,
  ): Promise<DeviceResponse> {
    if (!this.socket.isOpen) return createErrorResponse(request.requestId, 'device-offline');
    this.send(request);
    return this.pendingRequests.waitForResponse(request.requestId, timeoutMs);
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
    this.pendingRequests.failAll('device-offline');
  }

  /** Tells the board's terminal why data was refused, at most once a minute for each code. */
  reportRefusal(code: RefusalCode, parameters: MessageParameters): void {
    const { clock, metrics } = this.infrastructure;
    metrics.refusals.inc({ code });
    if (clock.now() - (this.refusalReportedAt[code] ?? 0) < REFUSAL_REPORT_INTERVAL_MS) return;
    this.refusalReportedAt[code] = clock.now();
    this.listener.onRefusal({ code, parameters }, this);
  }

  private receiveFrame(input: unknown): void {
    const now = this.infrastructure.clock.now();
    if (!this.frameLimiter.tryConsume(1, now)) {
      this.reportRefusal('frame-rate-exceeded', { limit: DEVICE_FRAME_RATE_LIMIT.perSecond });
      this.close(CLOSE_CODES.policyViolation, 'Too many frames');
      return;
    }
    const { frame, problem, sequenceNumber } = parseDeviceFrame(input);
    if (problem) this.reportRefusal('frame-invalid', { reason: problem });
    if (frame) this.dispatchFrame(frame, now);
    else if (sequenceNumber !== undefined) this.acknowledgeFrame(sequenceNumber);
  }

  /** Responses and heartbeats bypass the queue, because a queued handler may be waiting for one. */
  private dispatchFrame(frame: DeviceFrame, now: number): void {
    if (frame.type === 'hello') this.hasReceivedHello = true;
    if (!this.hasReceivedHello) {
      this.close(CLOSE_CODES.policyViolation, 'The first frame must be hello');
    } else if (frame.type === 'response') {
      this.pendingRequests.resolve(frame);
    } else if (frame.type === 'heartbeat') {
      this.lastHeartbeatAt = now;
      this.send({ type: 'heartbeat_ack', serverTime: now });
      this.listener.onHeartbeat(this);
    } else {
      this.socket.enqueue(() => this.handleFrame(frame));
    }
  }

  private async handleFrame(frame: DeviceFrame): Promise<void> {
    if (this.hasFailed) return;
    try {
      await this.listener.onFrame(frame, this);
    } catch (error) {
      const details = { error, deviceId: this.deviceId, frameType: frame.type };
      this.infrastructure.logger.error(details, 'Device frame failed');
      if (isDataError(error)) {
        this.reportRefusal('frame-invalid', { reason: `${frame.type}: cannot be stored` });
        if ('sequenceNumber' in frame) this.acknowledgeFrame(frame.sequenceNumber);
      } else {
        // The board reconnects and resends everything that is unacknowledged.
        this.hasFailed = true;
        this.close(CLOSE_CODES.internalError, 'Frame failed');
      }
    }
  }
}
