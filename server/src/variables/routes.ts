import { endpoints, listTileKinds, type TileKind } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { requestHistoryPurge } from '../telemetry/retention';
import {
  deleteUndeclaredVariable,
  getTile,
  getVariableDefinition,
  listTiles,
  listVariables,
  reorderTiles,
  updateTileKind,
  type VariableDefinition,
} from './queries';

function assertTileKind(kind: TileKind, variable: VariableDefinition): void {
  const kinds = listTileKinds(variable);
  if (!kinds.includes(kind)) {
    throw new ApiError('invalid-request', `kind must be one of ${kinds.join(', ')}, got ${kind}`);
  }
}

export function registerVariableRoutes(context: ServerContext): void {
  const { api, appSockets, bus, database } = context;

  api.register(endpoints.listVariables, ({ params }) => listVariables(database, params.deviceId));

  api.register(endpoints.listTiles, ({ params }) => listTiles(database, params.deviceId));

  api.register(endpoints.reorderTiles, async ({ userId, params: { deviceId }, body }) => {
    await reorderTiles(database, deviceId, body.tileIds);
    appSockets.publishChange(userId, deviceId, 'variables');
    return listTiles(database, deviceId);
  });

  api.register(endpoints.updateTile, async ({ userId, params: { deviceId, tileId }, body }) => {
    const { kind } = body;
    const tile = await getTile(database, deviceId, tileId);
    assertTileKind(kind, await getVariableDefinition(database, deviceId, tile.variableKey));
    await updateTileKind(database, tileId, kind);
    appSockets.publishChange(userId, deviceId, 'variables');
    return { ...tile, kind };
  });

  api.register(endpoints.deleteTile, async ({ userId, params: { deviceId, tileId } }) => {
    const { variableKey } = await getTile(database, deviceId, tileId);
    if (!(await deleteUndeclaredVariable(database, deviceId, variableKey))) {
      const message = `The script still publishes ${JSON.stringify(variableKey)}`;
      throw new ApiError('script-active', message);
    }
    bus.publish('variable-deleted', { deviceId });
    appSockets.publishChange(userId, deviceId, 'variables');
    await requestHistoryPurge(context);
  });
}
