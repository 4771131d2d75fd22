import { UNAUTHORIZED_CLOSE_CODE, type AppEvent } from '@tinwire/protocol';
import type { Infrastructure } from '../infrastructure';
import { MAX_APP_SOCKETS_PER_USER } from '../limits';
import { AppConnection, AUTH_TIMEOUT_MS, type SetCommand } from './appConnection';
import { CLOSE_CODES, type FrameSocket } from './frameSocket';

type DeviceResource = Extract<AppEvent, { type: 'changed' }>['resource'];

/** The sockets on /ws/app. */
export class AppSockets {
  private readonly connections = new Set<AppConnection>();
  private readonly connectionsByUser = new Map<string, Set<AppConnection>>();
  private readonly pendingEventsByUser = new Map<string, AppEvent[]>();
  private setHandler: ((command: SetCommand) => Promise<void>) | undefined;

  constructor(private readonly infrastructure: Infrastructure) {}

  /** Sends events to every socket of the user, on every instance. Call it after the commit. */
  publishEvents(userId: string, ...events: AppEvent[]): void {
    if (events.length > 0) this.infrastructure.bus.publish('app-events', { userId, events });
  }

  /** Tells the user's apps to fetch `resources` of the device again. */
  publishChange(userId: string, deviceId: string, ...resources: DeviceResource[]): void {
    for (const resource of resources) {
      this.publishEvents(userId, { type: 'changed', deviceId, resource });
    }
  }

  onSet(handler: (command: SetCommand) => Promise<void>): void {
    this.setHandler = handler;
  }

  start(): void {
    const { bus, clock, tasks } = this.infrastructure;
    bus.subscribe('app-events', ({ userId, events }) => this.enqueueEvents(userId, events));
    bus.subscribe('sessions-ended', ({ sessionIds }) => this.closeSessions(sessionIds));
    bus.subscribe('messages-lost', () => void this.closeAll());
    tasks.repeat('check-app-sockets', AUTH_TIMEOUT_MS / 2, () => {
      for (const connection of this.connections) connection.checkLiveness(clock.now());
    });
  }

  async closeAll(): Promise<void> {
    const sockets = [...this.connections].map((connection) => connection.socket);
    for (const socket of sockets) socket.close(CLOSE_CODES.serviceRestart, 'Reconnect');
    await Promise.all(sockets.map((socket) => socket.waitForQueuedTasks()));
  }

  accept(socket: FrameSocket): void {
    const connection = new AppConnection(this.infrastructure, socket, {
      onAuthenticated: (authenticated, { userId }) => this.subscribe(authenticated, userId),
      onSet: async (command) => this.setHandler?.(command),
    });
    this.connections.add(connection);
    socket.webSocket.on('close', () => {
      this.connections.delete(connection);
      if (connection.session) this.unsubscribe(connection, connection.session.userId);
    });
  }

  private subscribe(connection: AppConnection, userId: string): void {
    const userConnections = this.connectionsByUser.get(userId) ?? new Set();
    if (userConnections.size < MAX_APP_SOCKETS_PER_USER) {
      this.connectionsByUser.set(userId, userConnections.add(connection));
    } else {
      const reason = `An account may open ${MAX_APP_SOCKETS_PER_USER} sockets`;
      connection.socket.close(CLOSE_CODES.policyViolation, reason);
    }
  }

  private unsubscribe(connection: AppConnection, userId: string): void {
    const userConnections = this.connectionsByUser.get(userId);
    userConnections?.delete(connection);
    if (userConnections?.size === 0) this.connectionsByUser.delete(userId);
  }

  private closeSessions(sessionIds: string[]): void {
    for (const { session, socket } of this.connections) {
      if (session && sessionIds.includes(session.sessionId)) {
        socket.close(UNAUTHORIZED_CLOSE_CODE, 'The session ended');
      }
    }
  }

  /** The events of one turn of the event loop, such as those of a group commit, share a frame. */
  private enqueueEvents(userId: string, events: AppEvent[]): void {
    if (!this.connectionsByUser.has(userId)) return;
    if (this.pendingEventsByUser.size === 0) setImmediate(() => this.flushEvents());
    const pendingEvents = this.pendingEventsByUser.get(userId) ?? [];
    pendingEvents.push(...events);
    this.pendingEventsByUser.set(userId, pendingEvents);
  }

  private flushEvents(): void {
    for (const [userId, events] of this.pendingEventsByUser) {
      const text = JSON.stringify(events.length === 1 ? events[0] : events);
      for (const { socket } of this.connectionsByUser.get(userId) ?? []) socket.sendText(text);
    }
    this.pendingEventsByUser.clear();
  }
}
