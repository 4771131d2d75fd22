import type { Socket, SocketOptions } from '@tinwire/device-runtime';
import { URL } from 'url';
import { socket, SocketState } from '../bindings';
import { startPolling } from './clock';
import { encoding } from './encoding';

export function openSocket(options: SocketOptions): Socket {
  return new PolledSocket(openHandle(options), options);
}

function openHandle({ url, headers }: SocketOptions) {
  const { protocol, hostname, port, pathname } = new URL(url);
  const isSecure = protocol === 'wss:';
  const defaultPort = isSecure ? 443 : 80;
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return socket.open(
    hostname,
    Number(port) || defaultPort,
    isSecure,
    pathname,
    headerLines.join(''),
  );
}

class PolledSocket implements Socket {
  private readonly pollTimer = startPolling(() => this.poll());
  private hasOpened = false;

  constructor(
    private handle: ReturnType<typeof openHandle> | null,
    private readonly listener: SocketOptions,
  ) {}

  send(text: string): void {
    if (this.handle) socket.sendMessage(this.handle, encoding.encodeUtf8(text));
  }

  close(): void {
    this.pollTimer.cancel();
    if (this.handle) socket.close(this.handle);
    this.handle = null;
  }

  /** Reports one event a call, because each callback may close the socket. */
  private poll(): void {
    if (!this.handle) return;
    const state = socket.getState(this.handle);
    const message = this.hasOpened && socket.takeMessage(this.handle);
    if (message) {
      this.listener.onMessage(encoding.decodeUtf8(message));
    } else if (state === SocketState.closed) {
      this.close();
      this.listener.onClose();
    } else if (state === SocketState.open && !this.hasOpened) {
      this.hasOpened = true;
      this.listener.onOpen();
    }
  }
}
