import type { Socket, SocketOptions } from '@tinwire/device-runtime';
import { WebSocket } from 'ws';

export function openNodeSocket({
  url,
  headers,
  onOpen,
  onMessage,
  onClose,
}: SocketOptions): Socket {
  const webSocket = new WebSocket(url, { headers });
  const handleMessage = (data: Buffer) => onMessage(data.toString());
  webSocket.on('open', onOpen).on('message', handleMessage).on('close', onClose);
  // Every error is followed by 'close'.
  webSocket.on('error', () => {});
  return {
    send: (text) => webSocket.send(text),
    close() {
      webSocket.off('open', onOpen).off('message', handleMessage).off('close', onClose);
      webSocket.terminate();
    },
  };
}
