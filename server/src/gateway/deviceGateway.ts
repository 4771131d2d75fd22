import { randomUUID } from 'node:crypto';
import {
  OFFLINE_TIMEOUT_MS,
  PROTOCOL_VERSION,
  UNAUTHORIZED_CLOSE_CODE,
  type CodedMessage,
  type DeviceFrame,
  type DeviceRequest,
  type DeviceResponse,
  type ServerFrame,
} from '@tinwire/protocol';
import type { Infrastructure } from '../infrastructure';
import { SECOND_MS } from '../runtime/clock';
import { CLOSE_CODES, type FrameSocket } from '../sockets/frameSocket';
import {
  DeviceConnection,
  type DeviceConnectionListener,
  type DeviceIdentity,
} from './deviceConnection';
import { DeviceRequestError } from './deviceRequestError';
import type { HelloFrame, Presence } from './presence';
import { RequestRouter } from './requestRouter';
import { listUtcOffsets } from './utcOffsets';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const LIVENESS_CHECK_INTERVAL_MS = 5 * SECOND_MS;

type Handler<Input> = (input: Input, connection: DeviceConnection) => Promise<void> | void;
type FeatureFrameType = Exclude<DeviceFrame['type'], 'hello' | 'heartbeat' | 'response'>;

/** Exchanges frames with boards, whichever instance holds their sockets. */
export class DeviceGateway {
  private readonly connections = new Set<DeviceConnection>();
  /** The connections that have completed `hello`. */
  private readonly connectionsByDevice = new Map<string, DeviceConnection>();
  private readonly frameHandlers = new Map<string, Handler<DeviceFrame>>();
  private readonly connectHooks: Handler<HelloFrame>[] = [];
  private readonly refusalHooks: Handler<CodedMessage>[] = [];
  private readonly requestRouter: RequestRouter;

  private readonly connectionListener: DeviceConnectionListener = {
    onFrame: (frame, connection) =>
      frame.type === 'hello'
        ? this.handleHello(frame, connection)
        : this.frameHandlers.get(frame.type)?.(frame, connection),
    onHeartbeat: (connection) => this.presence.recordHeartbeat(connection),
    onRefusal: (message, connection) => {
      for (const hook of this.refusalHooks) {
        this.infrastructure.tasks.run('report-refusal', () => hook(message, connection));
      }
    },
  };

  constructor(
    private readonly infrastructure: Infrastructure,
    private readonly presence: Presence,
  ) {
    this.requestRouter = new RequestRouter(infrastructure, this.connectionsByDevice);
  }

  /**
   * Sets the handler of a frame type. A board's frames are handled one at a time, in order. If
   * `handler` throws, the socket closes and the board resends what was not acknowledged.
   */
  onFrame<Type extends FeatureFrameType>(
    type: Type,
    handler: Handler<Extract<DeviceFrame, { type: Type }>>,
  ): void {
    if (this.frameHandlers.has(type)) throw new Error(`Frame type ${type} already has a handler`);
    this.frameHandlers.set(type, handler as Handler<DeviceFrame>);
  }

  /** `hook` runs after `hello_ack` and before the board's next frame is handled. */
  onConnect(hook: Handler<HelloFrame>): void {
    this.connectHooks.push(hook);
  }

  /** `hook` receives the reason whenever the server refuses data from a board. */
  onRefusal(hook: Handler<CodedMessage>): void {
    this.refusalHooks.push(hook);
  }

  /** Sends `frame` if the board is connected. It is never queued. */
  sendFrame(deviceId: string, frame: ServerFrame): void {
    const connection = this.connectionsByDevice.get(deviceId);
    if (connection) connection.send(frame);
    else this.infrastructure.bus.publish('device-frame', { deviceId, frame });
  }

  /** Throws a DeviceRequestError: `device-offline`, `device-timeout` or the board's own error. */
  async sendRequest(
    deviceId: string,
    request: DeviceRequest,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<DeviceResponse> {
    const response = await this.requestRouter.send({
      deviceId,
      request: { ...request, requestId: randomUUID() },
      timeoutMs,
    });
    if (response.error) throw new DeviceRequestError(request, response.error);
    return response;
  }

  /** Returns the board's connection if this instance holds it. */
  findConnection(deviceId: string): DeviceConnection | undefined {
    return this.connectionsByDevice.get(deviceId);
  }

  start(): void {
    const { bus, tasks } = this.infrastructure;
    this.requestRouter.start();
    bus.subscribe('device-frame', ({ deviceId, frame }) => {
      this.findConnection(deviceId)?.send(frame);
    });
    bus.subscribe('device-connected', ({ deviceId, connectionId }) => {
      const connection = this.findConnection(deviceId);
      if (!connection || connection.connectionId === connectionId) return;
      this.connectionsByDevice.delete(deviceId);
      connection.close(CLOSE_CODES.replaced, 'The board connected again');
    });
    bus.subscribe('devices-deleted', ({ deviceIds }) =>
      this.closeDeletedDevices(new Set(deviceIds)),
    );
    bus.subscribe('messages-lost', () => void this.closeAll());
    tasks.repeat('check-device-sockets', LIVENESS_CHECK_INTERVAL_MS, () =>
      this.closeTimedOutConnections(),
    );
  }

  accept(socket: FrameSocket, identity: DeviceIdentity): void {
    const { infrastructure, connectionListener } = this;
    const connection = new DeviceConnection(infrastructure, socket, identity, connectionListener);
    this.connections.add(connection);
    socket.webSocket.on('close', () => {
      this.connections.delete(connection);
      if (this.findConnection(connection.deviceId) === connection) {
        this.connectionsByDevice.delete(connection.deviceId);
      }
    });
  }

  async closeAll(): Promise<void> {
    const connections = [...this.connections];
    for (const connection of connections) connection.close(CLOSE_CODES.serviceRestart, 'Reconnect');
    this.requestRouter.failForwardedRequests();
    await Promise.all(connections.map(({ socket }) => socket.waitForQueuedTasks()));
  }

  private async handleHello(hello: HelloFrame, connection: DeviceConnection): Promise<void> {
    const { bus, clock } = this.infrastructure;
    if (hello.protocolVersion !== PROTOCOL_VERSION) {
      connection.reportRefusal('protocol-unsupported', { version: hello.protocolVersion });
      connection.close(CLOSE_CODES.policyViolation, `protocolVersion must be ${PROTOCOL_VERSION}`);
      return;
    }
    const owner = await this.presence.recordHello(connection, hello);
    if (!owner) return connection.close(UNAUTHORIZED_CLOSE_CODE, 'The device was deleted');
    if (!connection.socket.isOpen) return;

    const { deviceId, connectionId } = connection;
    bus.publish('device-connected', { deviceId, connectionId });
    this.connectionsByDevice.set(deviceId, connection);
    const utcOffsets = listUtcOffsets(owner.timeZone, clock.now());
    connection.send({ type: 'hello_ack', serverTime: clock.now(), utcOffsets });
    for (const hook of this.connectHooks) await hook(hello, connection);
  }

  private closeDeletedDevices(deviceIds: Set<string>): void {
    for (const connection of this.connections) {
      if (deviceIds.has(connection.deviceId)) {
        connection.close(UNAUTHORIZED_CLOSE_CODE, 'The device was deleted');
      }
    }
  }

  private closeTimedOutConnections(): void {
    const now = this.infrastructure.clock.now();
    for (const connection of this.connections) {
      if (now - connection.lastHeartbeatAt >= OFFLINE_TIMEOUT_MS) {
        connection.close(CLOSE_CODES.policyViolation, 'No heartbeat');
      }
    }
  }
}
