import type { Clock, Socket, SocketOptions } from '@tinwire/device-runtime';
import { type DeviceFrame, deviceFrameSchema, type ServerFrame } from '@tinwire/protocol';

const START_TS = Date.UTC(2027, 0, 1);
const LATENCY_MS = 5;

/** The server's side of /ws/device in virtual time. It validates and records every frame. */
export class FakeServer {
  readonly frames: DeviceFrame[] = [];
  readonly connectionAttempts: (Pick<SocketOptions, 'url' | 'headers'> & { ts: number })[] = [];
  isAcceptingConnections = true;
  isAcknowledging = true;
  private connection: SocketOptions | null = null;

  constructor(private readonly clock: Clock) {}

  getTime(): number {
    return START_TS + this.clock.getUptimeMs();
  }

  getFrames<Type extends DeviceFrame['type']>(type: Type): Extract<DeviceFrame, { type: Type }>[] {
    return this.frames.filter(
      (frame): frame is Extract<DeviceFrame, { type: Type }> => frame.type === type,
    );
  }

  openSocket(connection: SocketOptions): Socket {
    this.connection = connection;
    this.connectionAttempts.push({
      url: connection.url,
      headers: connection.headers,
      ts: this.getTime(),
    });
    this.scheduleDelivery(this.isAcceptingConnections ? connection.onOpen : connection.onClose);
    return {
      send: (text) => this.receiveFrame(deviceFrameSchema.parse(JSON.parse(text))),
      close: () => {
        if (this.connection === connection) this.connection = null;
      },
    };
  }

  sendFrame(frame: ServerFrame): void {
    this.scheduleDelivery(() => this.connection?.onMessage(JSON.stringify(frame)));
  }

  private receiveFrame(frame: DeviceFrame): void {
    const serverTime = this.getTime();
    this.frames.push(frame);
    if (frame.type === 'hello') {
      this.sendFrame({ type: 'hello_ack', serverTime, utcOffsets: [] });
    } else if (frame.type === 'heartbeat') {
      this.sendFrame({ type: 'heartbeat_ack', serverTime });
    } else if ('sequenceNumber' in frame && this.isAcknowledging) {
      this.sendFrame({ type: 'ack', sequenceNumber: frame.sequenceNumber });
    }
  }

  private scheduleDelivery(callback: () => void): void {
    const { connection } = this;
    this.clock.setTimeout(() => this.connection === connection && callback(), LATENCY_MS);
  }
}
