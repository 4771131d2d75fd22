import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { ROM_BAUD_RATE, type UsbBoard } from '@tinwire/simulator/usb';
import type { Router } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';
import { startUsbBoardRegistry } from './usbBoardRegistry';

const portSettingsSchema = z.union([
  z.object({ baudRate: z.int() }),
  z.object({ signals: z.object({ dataTerminalReady: z.boolean(), requestToSend: z.boolean() }) }),
]);

function applyPortSettings(board: UsbBoard, text: string): Promise<void> {
  const settings = portSettingsSchema.parse(JSON.parse(text));
  return 'signals' in settings
    ? board.setSignals(settings.signals)
    : board.setBaudRate(settings.baudRate);
}

async function terminateSocket(socket: WebSocket | undefined): Promise<void> {
  if (!socket || socket.readyState === socket.CLOSED) return;
  socket.terminate();
  await once(socket, 'close');
}

/** Binary frames are the serial data. Text frames carry the USB ids out, and port settings in. */
async function attachSocket(socket: WebSocket, board: UsbBoard): Promise<void> {
  await board.open(ROM_BAUD_RATE, {
    onData: (bytes) => socket.send(bytes),
    onDisconnect: () => socket.close(),
  });
  const handleFrame = async (data: Buffer, isBinary: boolean) =>
    isBinary ? board.write(data) : applyPortSettings(board, data.toString());
  socket.on('message', (data: Buffer, isBinary) => {
    handleFrame(data, isBinary).catch(() => socket.close());
  });
  socket.on('close', () => void board.close());
  socket.send(JSON.stringify(board.usbIds));
}

/**
 * Gives the app's fake Flasher simulated boards to flash. The bridge has a port of its own on
 * `host`, which `GET /dev/usb` names. A board keeps running after its socket has closed.
 */
export async function startUsbBridge(router: Router, host: string, flashDirectory?: string) {
  const registry = startUsbBoardRegistry(flashDirectory);
  const socketsByBoard = new Map<UsbBoard, WebSocket>();

  async function acceptSocket(socket: WebSocket, url = ''): Promise<void> {
    const board = registry.getBoard(url.split('?')[1] ?? '');
    // The socket of a retry can arrive before the previous one has finished closing.
    await terminateSocket(socketsByBoard.get(board));
    socketsByBoard.set(board, socket);
    await attachSocket(socket, board);
  }

  const server = new WebSocketServer({ host, port: 0 });
  server.on('connection', (socket, request) => {
    acceptSocket(socket, request.url).catch(() => socket.close());
  });
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  router.get('/dev/usb', (request, response) => {
    response.json({ bridgeUrl: `ws://${request.hostname}:${port}` });
  });

  return {
    close(): void {
      for (const socket of server.clients) socket.terminate();
      registry.stop();
      server.close();
    },
  };
}
