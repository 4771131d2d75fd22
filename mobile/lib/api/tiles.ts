import {
  queryOptions,
  useMutation,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Tile, TileKind, Variable } from '@tinwire/protocol';
import { sortUndeclaredLast } from '../dashboard/tileOrder';
import { showErrorToast } from '../errors';
import { useClient } from './client';
import { getDeviceKey } from './devices';

export interface VariableTile extends Tile {
  variable: Variable;
}

function useTilesOptions(deviceId: string) {
  const { api } = useClient();
  return queryOptions({
    queryKey: getDeviceKey(deviceId, 'variables'),
    staleTime: 0,
    async queryFn({ signal }): Promise<VariableTile[]> {
      const request = { params: { deviceId }, signal };
      const [tiles, variables] = await Promise.all([
        api.request('listTiles', request),
        api.request('listVariables', request),
      ]);
      const variableTiles = tiles.flatMap((tile) => {
        const variable = variables.find(({ key }) => key === tile.variableKey);
        return variable ? { ...tile, variable } : [];
      });
      return sortUndeclaredLast(variableTiles);
    },
  });
}

/** The tiles in dashboard order, each with its variable. */
export function useTiles(deviceId: string) {
  return useQuery(useTilesOptions(deviceId));
}

/** Loads a dashboard that is not cached yet, so that it opens at once and also offline. */
export function usePrefetchTiles(deviceId: string): void {
  usePrefetchQuery(useTilesOptions(deviceId));
}

/** Shows a change at once. If the server refuses it, the tiles roll back and a toast says why. */
function useOptimisticTileMutation<Change>(
  deviceId: string,
  sendChange: (change: Change) => Promise<unknown>,
  applyChange: (tiles: VariableTile[], change: Change) => VariableTile[],
) {
  const queryClient = useQueryClient();
  const { queryKey } = useTilesOptions(deviceId);
  return useMutation({
    scope: { id: `tiles/${deviceId}` },
    mutationFn: sendChange,
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      const previousTiles = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, (tiles) => tiles && applyChange(tiles, change));
      return previousTiles;
    },
    onError(error, _change, previousTiles) {
      queryClient.setQueryData(queryKey, (tiles) => tiles && previousTiles);
      void queryClient.invalidateQueries({ queryKey });
      showErrorToast(error);
    },
  });
}

export function useReorderTiles(deviceId: string) {
  const { api } = useClient();
  return useOptimisticTileMutation(
    deviceId,
    (orderedTiles: VariableTile[]) =>
      api.request('reorderTiles', {
        params: { deviceId },
        body: { tileIds: orderedTiles.map(({ id }) => id) },
      }),
    (_tiles, orderedTiles) => orderedTiles,
  );
}

export function useChangeTileKind({ deviceId, id: tileId }: Tile) {
  const { api } = useClient();
  return useOptimisticTileMutation(
    deviceId,
    (kind: TileKind) => api.request('updateTile', { params: { deviceId, tileId }, body: { kind } }),
    (tiles, kind) => tiles.map((tile) => (tile.id === tileId ? { ...tile, kind } : tile)),
  );
}

export function useDeleteTile({ deviceId, id: tileId, variableKey }: Tile) {
  const { api } = useClient();
  const queryClient = useQueryClient();
  const { queryKey } = useTilesOptions(deviceId);
  return useMutation({
    mutationFn: () => api.request('deleteTile', { params: { deviceId, tileId } }),
    onSuccess() {
      queryClient.setQueryData(queryKey, (tiles) => tiles?.filter(({ id }) => id !== tileId));
      queryClient.removeQueries({ queryKey: getDeviceKey(deviceId, 'telemetry', variableKey) });
    },
  });
}
