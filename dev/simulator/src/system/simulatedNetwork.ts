import type { Socket, SocketOptions, System } from '@tinwire/device-runtime';

/** The path between a board and the server, which a test can cut or stall. */
export class SimulatedNetwork {
  private state: 'up' | 'cut' | 'stalled' = 'up';
  private queuedEvents: (() => void)[] = [];
  private readonly sockets = new Map<Socket, SocketOptions>();
  private readonly abandonedSockets: Socket[] = [];

  constructor(private readonly openRealSocket: System['openSocket']) {}

  get isCut(): boolean {
    return this.state === 'cut';
  }

  /** Wi-Fi disappears, and both ends see the socket close. */
  cut(): void {
    this.state = 'cut';
    for (const [socket, { onClose }] of this.sockets) {
      this.closeSocket(socket);
      onClose();
    }
  }

  /** Frames wait in both directions, and neither end is notified. */
  stall(): void {
    this.state = 'stalled';
  }

  /** Delivers the events that a stall queued. */
  restore(): void {
    this.state = 'up';
    for (const deliverEvent of this.queuedEvents.splice(0)) deliverEvent();
  }

  openSocket(options: SocketOptions): Socket {
    const forwardEvent = (deliverEvent: () => void) => {
      if (!this.sockets.has(socket)) return;
      if (this.state === 'stalled') this.queuedEvents.push(() => forwardEvent(deliverEvent));
      else deliverEvent();
    };
    const socket = this.openRealSocket({
      ...options,
      onOpen: () => forwardEvent(options.onOpen),
      onMessage: (text) => forwardEvent(() => options.onMessage(text)),
      onClose: () => forwardEvent(options.onClose),
    });
    this.sockets.set(socket, options);
    return {
      send: (text) => forwardEvent(() => socket.send(text)),
      close: () => this.closeSocket(socket),
    };
  }

  /** A board that loses power closes no socket, so the server must time out. */
  abandonSockets(): void {
    this.abandonedSockets.push(...this.sockets.keys());
    this.sockets.clear();
  }

  closeAbandonedSockets(): void {
    for (const socket of this.abandonedSockets.splice(0)) socket.close();
  }

  private closeSocket(socket: Socket): void {
    if (this.sockets.delete(socket)) socket.close();
  }
}
