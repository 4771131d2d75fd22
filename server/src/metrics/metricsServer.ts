import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Serves GET /metrics on a port of its own, which the public proxy does not forward. */
export async function startMetricsServer(
  registry: Registry,
  port: number,
  host: string,
): Promise<Server> {
  collectDefaultMetrics({ register: registry });
  const server = express()
    .get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    })
    .listen(port, host);
  await once(server, 'listening');
  return server;
}
