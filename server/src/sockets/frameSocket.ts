import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { MAX_UNSENT_BYTES } from '../limits';

/** Reading pauses while this many frames wait, so TCP slows the sender and memory stays bounded. */
const MAX_QUEUED_TASK_COUNT = 16;

export const CLOSE_CODES = {
  policyViolation: 1008,
  internalError: 1011,
  serviceRestart: 1012,
  tryAgainLater: 1013,
  /** A newer connection of the same board took over. */
  replaced: 4409,
} as const;

/** Returns undefined for text that is not JSON, which every frame schema then rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A WebSocket of JSON frames, with bounded buffers in both directions. */
export class FrameSocket {
  private lastTask = Promise.resolve();
  private queuedTaskCount = 0;

  constructor(
    readonly webSocket: WebSocket,
    private readonly stream: Duplex,
  ) {
    // ws answers each ping by itself, so pongs can also pile up unread.
    webSocket.on('ping', () => this.enforceUnsentLimit());
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  /** Frames that arrive after `close` are ignored. */
  onFrame(listener: (frame: unknown) => void): void {
    this.webSocket.on('message', (data: Buffer) => {
      if (this.isOpen) listener(parseJson(data.toString()));
    });
  }

  /** Runs `task`, which must not reject, after the tasks enqueued before it. */
  enqueue(task: () => Promise<void>): void {
    if (++this.queuedTaskCount === MAX_QUEUED_TASK_COUNT) this.webSocket.pause();
    this.lastTask = this.lastTask.then(task).then(() => {
      if (this.queuedTaskCount-- === MAX_QUEUED_TASK_COUNT) this.webSocket.resume();
    });
  }

  waitForQueuedTasks(): Promise<void> {
    return this.lastTask;
  }

  /** The frames of one tick, such as a board's acknowledgements, share a system call. */
  sendText(text: string): void {
    this.enforceUnsentLimit();
    if (!this.isOpen) return;
    if (this.stream.writableCorked === 0) {
      this.stream.cork();
      process.nextTick(() => this.stream.uncork());
    }
    this.webSocket.send(text);
  }

  close(code: number, reason: string): void {
    this.webSocket.close(code, reason);
  }

  private enforceUnsentLimit(): void {
    if (this.webSocket.bufferedAmount > MAX_UNSENT_BYTES) this.webSocket.terminate();
  }
}
