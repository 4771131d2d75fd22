import { pipeline } from 'node:stream/promises';
import { endpoints, MAX_TRACK_WINDOW_MS } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { getVariableDefinition } from '../variables/queries';
import { formatCsv } from './csv';
import { getHistory, type TimeRange } from './history';
import { readPointPages } from './rawPoints';
import { buildTrack } from './track';

function assertWindowLength({ startTs, endTs }: TimeRange, maxWindowMs = Infinity): void {
  const windowMs = endTs - startTs;
  if (windowMs > 0 && windowMs <= maxWindowMs) return;
  const requirement = windowMs > 0 ? `at most ${maxWindowMs}` : 'greater than 0';
  throw new ApiError('invalid-request', `endTs - startTs must be ${requirement}, got ${windowMs}`);
}

export function registerHistoryRoutes({ api, clock, database }: ServerContext): void {
  api.register(endpoints.getHistory, async ({ params, query }) => {
    assertWindowLength(query);
    const variable = await getVariableDefinition(database, params.deviceId, query.key);
    return getHistory(database, variable.id, query, clock.now());
  });

  api.register(endpoints.exportHistory, async ({ params, query, response }) => {
    assertWindowLength(query);
    const variable = await getVariableDefinition(database, params.deviceId, query.key);
    response.attachment(`${variable.key}.csv`).type('csv');
    await pipeline(
      formatCsv(variable.type, readPointPages(database, variable.id, query)),
      response,
    );
  });

  api.register(endpoints.getTrack, async ({ params, query }) => {
    assertWindowLength(query, MAX_TRACK_WINDOW_MS);
    const variable = await getVariableDefinition(database, params.deviceId, query.key);
    return buildTrack(readPointPages(database, variable.id, query));
  });
}
