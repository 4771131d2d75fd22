import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext } from './context';
import { createExpressApp } from './http/createExpressApp';
import { JOB_RECOVERY_INTERVAL_MS } from './jobs/jobQueue';
import { SECOND_MS } from './runtime/clock';
import { createUpgradeHandler } from './sockets/upgradeHandler';

const REQUEST_DRAIN_TIMEOUT_MS = 8 * SECOND_MS;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
/** Longer than the idle timeout of common proxies, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS;
/** Holds the boards that all reconnect after a restart. */
const LISTEN_BACKLOG = 4096;

export interface Server {
  context: ServerContext;
  /** Starts the background work, accepts connections and returns the port. Port 0 picks a free one. */
  listen(port: number, host?: string): Promise<number>;
  /** Refuses new work, finishes what is in progress and disconnects from the database. */
  close(): Promise<void>;
}

export function createLifecycle(context: ServerContext): Server {
  const { appSockets, bus, database, gateway, jobs, presence, tasks } = context;
  const upgradeHandler = createUpgradeHandler(context);
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createExpressApp(context),
  ).on('upgrade', (request, socket, head) => {
    void upgradeHandler.handleUpgrade(request, socket, head);
  });

  async function drainRequests(): Promise<void> {
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }

  return {
    context,
    async listen(port, host) {
      await bus.start();
      await jobs.start();
      tasks.repeat('recover-jobs', JOB_RECOVERY_INTERVAL_MS, () => jobs.recover());
      appSockets.start();
      gateway.start();
      presence.start();
      await once(httpServer.listen({ port, host, backlog: LISTEN_BACKLOG }), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      upgradeHandler.close();
      await Promise.all([drainRequests(), appSockets.closeAll(), gateway.closeAll()]);
      tasks.run('save-heartbeats', () => presence.saveHeartbeats());
      await tasks.stop();
      await jobs.stop();
      await bus.stop();
      await database.pool.end();
    },
  };
}
