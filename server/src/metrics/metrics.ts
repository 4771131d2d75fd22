import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS = [0.001, 0.005, 0.01, 0.025, 0.1, 0.25, 1, 5, 30];

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'tinwire_http_request_duration_seconds',
      help: 'Duration of HTTP requests.',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS,
      registers,
    }),
    openSockets: new Gauge({
      name: 'tinwire_open_sockets',
      help: 'Open WebSockets.',
      labelNames: ['path'],
      registers,
    }),
    storedPoints: new Counter({
      name: 'tinwire_telemetry_points_total',
      help: 'Telemetry points committed.',
      registers,
    }),
    commitDuration: new Histogram({
      name: 'tinwire_telemetry_commit_duration_seconds',
      help: 'Duration of telemetry group commits, including retries.',
      buckets: DURATION_BUCKETS,
      registers,
    }),
    refusals: new Counter({
      name: 'tinwire_device_refusals_total',
      help: 'Frames from boards that were refused whole or in part.',
      labelNames: ['code'],
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
