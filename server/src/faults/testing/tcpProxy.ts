import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const POSTGRES_PORT = 5432;

/** Forwards a loopback port to the host of `targetUrl`, and can fail as a network does. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  let target = new URL(targetUrl);
  let state: 'forwarding' | 'dropping' | 'resetting' = 'forwarding';
  const sockets = new Set<Socket>();

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source.setNoDelay());
    source.on('data', (data: Buffer) => state === 'forwarding' && destination.write(data));
    // A close event follows each error.
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      if (state !== 'dropping') destination.end();
    });
  }

  const server = createServer((client) => {
    if (state === 'resetting') return client.resetAndDestroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function resetConnections(): void {
    state = 'resetting';
    for (const socket of sockets) socket.destroy();
  }

  return {
    /** `targetUrl` with the address of the proxy. */
    url: url.href.replace(/\/$/, ''),
    setTarget: (newTargetUrl: string) => void (target = new URL(newTargetUrl)),
    /** Discards all traffic, so that neither end learns that its connection is dead. */
    dropPackets: () => void (state = 'dropping'),
    /** Ends the open connections and each new one. */
    resetConnections,
    resumeForwarding: () => void (state = 'forwarding'),
    async close() {
      resetConnections();
      await once(server.close(), 'close');
    },
  };
}

export function startDatabaseProxy(databaseUrl: string) {
  return startTcpProxy(databaseUrl, POSTGRES_PORT);
}
