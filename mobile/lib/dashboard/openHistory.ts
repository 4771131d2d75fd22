import type { Variable } from '@tinwire/protocol';
import { router } from 'expo-router';

export function hasHistory({ type }: Variable): boolean {
  return type !== 'string';
}

/** Opens the full-screen map for a position, and the full-screen chart for a number or a bool. */
export function openHistory({ deviceId, key, type }: Variable): void {
  router.navigate({
    pathname: type === 'position' ? '/devices/[id]/map' : '/devices/[id]/chart',
    params: { id: deviceId, variable: key },
  });
}
