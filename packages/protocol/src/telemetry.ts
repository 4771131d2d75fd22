import { z } from 'zod';
import { deviceParamsSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { positionSchema, variableKeySchema, variableValueSchema } from './variables';

export const telemetryPointSchema = z.object({
  key: variableKeySchema,
  value: variableValueSchema,
  ts: timestampSchema,
});
export type TelemetryPoint = z.infer<typeof telemetryPointSchema>;

/** The points from `ts` to `ts + bucketMs`. A bool counts as 0 or 1. */
const bucketSchema = z.object({
  ts: timestampSchema,
  min: z.number(),
  mean: z.number(),
  max: z.number(),
  count: z.int(),
});
export type Bucket = z.infer<typeof bucketSchema>;

/** Buckets without points are omitted. */
const historySchema = z.object({ bucketMs: z.int(), buckets: z.array(bucketSchema) });
export type History = z.infer<typeof historySchema>;

const trackPointSchema = positionSchema.extend({ ts: timestampSchema });
export type TrackPoint = z.infer<typeof trackPointSchema>;

const rangeQuerySchema = z.object({
  key: variableKeySchema,
  startTs: z.coerce.number().pipe(timestampSchema),
  endTs: z.coerce.number().pipe(timestampSchema),
});

export const telemetryEndpoints = {
  getHistory: {
    method: 'GET',
    path: '/devices/:deviceId/telemetry',
    params: deviceParamsSchema,
    query: rangeQuerySchema,
    response: historySchema,
  },
  /** Responds with text/csv. */
  exportHistory: {
    method: 'GET',
    path: '/devices/:deviceId/telemetry.csv',
    params: deviceParamsSchema,
    query: rangeQuerySchema,
  },
  getTrack: {
    method: 'GET',
    path: '/devices/:deviceId/track',
    params: deviceParamsSchema,
    query: rangeQuerySchema,
    response: z.array(trackPointSchema),
  },
} satisfies Record<string, Endpoint>;
