import { once } from 'node:events';
import {
  PROTOCOL_VERSION,
  type AppEvent,
  type DeviceRequest,
  type DeviceResponse,
  type ServerFrame,
  type TelemetryPoint,
  type VariableDeclaration,
} from '@tinwire/protocol';
import { WebSocket, type ClientOptions } from 'ws';
import type { HelloFrame } from '../gateway/presence';

const FRAME_TIMEOUT_MS = 20_000;

/** A raw WebSocket client that records what it receives. */
class TestSocket<Frame extends { type: string }> {
  /** The received frames that `waitForFrame` has not returned yet. */
  readonly frames: Frame[] = [];
  readonly webSocket: WebSocket;
  private readonly closeCode: Promise<number>;

  constructor(url: string, options?: ClientOptions) {
    this.webSocket = new WebSocket(url, options);
    this.closeCode = new Promise((resolve) => this.webSocket.on('close', resolve));
    // A close event follows each error, and tests assert on that.
    this.webSocket.on('error', () => {});
    this.webSocket.on('message', (data: Buffer) => {
      this.frames.push(...([JSON.parse(data.toString())].flat() as Frame[]));
    });
  }

  async waitForOpen(): Promise<this> {
    await once(this.webSocket, 'open');
    return this;
  }

  send(frame: unknown): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  /** Removes and returns the oldest matching frame, waiting for one if necessary. */
  async waitForFrame<Type extends Frame['type']>(
    type: Type,
    predicate: (frame: Extract<Frame, { type: Type }>) => boolean = () => true,
  ): Promise<Extract<Frame, { type: Type }>> {
    const hasType = (frame: Frame): frame is Extract<Frame, { type: Type }> => frame.type === type;
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (;;) {
      const frame = this.frames.filter(hasType).find(predicate);
      if (frame) {
        this.frames.splice(this.frames.indexOf(frame), 1);
        return frame;
      }
      await once(this.webSocket, 'message', { signal }).catch(() => {
        throw new Error(`No matching ${type} frame in ${JSON.stringify(this.frames.slice(-10))}`);
      });
    }
  }

  /** Returns the close code. */
  waitForClose(): Promise<number> {
    return this.closeCode;
  }

  async close(): Promise<void> {
    this.webSocket.close();
    await this.closeCode;
  }
}

export class TestAppSocket extends TestSocket<AppEvent> {
  constructor(serverUrl: string, options?: ClientOptions) {
    super(`${serverUrl}/ws/app`, options);
  }

  /** Waits until the server has handled every frame sent so far. */
  async flush(): Promise<void> {
    this.send({ type: 'ping' });
    await this.waitForFrame('pong');
  }
}

export class TestBoard extends TestSocket<ServerFrame> {
  private nextSequenceNumber = 1;

  constructor(serverUrl: string, deviceToken: string) {
    super(`${serverUrl}/ws/device`, { headers: { authorization: `Bearer ${deviceToken}` } });
  }

  /** Adds a `sequenceNumber` to `frame`, sends it and waits for its `ack`. */
  async sendAndWaitForAck(frame: object): Promise<void> {
    const sequenceNumber = this.nextSequenceNumber++;
    this.send({ ...frame, sequenceNumber });
    await this.waitForFrame('ack', (ack) => ack.sequenceNumber === sequenceNumber);
  }

  publishPoints(...points: TelemetryPoint[]): Promise<void> {
    return this.sendAndWaitForAck({ type: 'telemetry', points });
  }

  /** Waits until the server has handled every frame sent so far. */
  flush(): Promise<void> {
    return this.publishPoints();
  }

  /** A variable is a read-only number unless its declaration says otherwise. */
  declareVariables(...declarations: Partial<VariableDeclaration>[]): Promise<void> {
    const variables = declarations.map((fields) => ({
      type: 'number',
      writable: false,
      ...fields,
    }));
    this.send({ type: 'declare_variables', variables });
    return this.flush();
  }

  /** Waits for a request of `type`, answers it with `fields` and returns it. */
  async answerRequest(type: DeviceRequest['type'], fields: Partial<DeviceResponse> = {}) {
    const request = await this.waitForFrame(type);
    this.send({ type: 'response', requestId: request.requestId, ...fields });
    return request;
  }
}

export async function connectAppSocket(serverUrl: string, accessToken: string) {
  const appSocket = await new TestAppSocket(serverUrl).waitForOpen();
  appSocket.send({ type: 'auth', accessToken });
  await appSocket.waitForFrame('auth_ack');
  return appSocket;
}

export async function connectBoard(
  serverUrl: string,
  deviceToken: string,
  hello: Partial<HelloFrame> = {},
) {
  const board = await new TestBoard(serverUrl, deviceToken).waitForOpen();
  board.send({
    type: 'hello',
    protocolVersion: PROTOCOL_VERSION,
    firmwareVersion: '1.0.0',
    ...hello,
  });
  return Object.assign(board, { helloAck: await board.waitForFrame('hello_ack') });
}
