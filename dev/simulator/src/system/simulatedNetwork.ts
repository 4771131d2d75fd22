import type { Socket, SocketOptions, System } from '@tinwire/device-runtime';

/** The path between a board and the server, which a test can cut or stall. */
export class SimulatedNetwork {
  private state: 'up' | 'cut' | 'stalled' = 'up';
  private heldEvents: (() => void)[] = [];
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

  /** Frames wait in both directions, and neither end is told. */
  stall(): void {
    this.state = 'stalled';
  }

  /** Delivers what a stall held back. */
  restore(): void {
    this.state = 'up';
    for (const deliverEvent of this.heldEvents.splice(0)) deliverEvent();
  }

  openSocket(options: SocketOptions): Socket {
    const passEvent = (deliverEvent: () => void) => {
      if (!this.sockets.has(socket)) return;
      if (this.state === 'stalled') this.heldEvents.push(() => passEvent(deliverEvent));
      else deliverEvent();
    };
    const socket = this.openRealSocket({
      ...options,
      onOpen: () => passEvent(options.onOpen),
      onMessage: (text) => passEvent(() => options.onMessage(text)),
      onClose: () => passEvent(options.onClose),
    });
    this.sockets.set(socket, options);
    return {
      send: (text) => passEvent(() => socket.send(text)),
      close: () => this.closeSocket(socket),
    };
  }

  /** A board that loses power closes nothing: the server sees only silence. */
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
