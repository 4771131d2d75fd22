import type { Variable } from '@tinwire/protocol';

/** Keeps the tiles of a replaced script from pushing the live ones off the screen. */
export function sortUndeclaredLast<Tile extends { variable: Variable }>(tiles: Tile[]): Tile[] {
  return [
    ...tiles.filter(({ variable }) => variable.declared),
    ...tiles.filter(({ variable }) => !variable.declared),
  ];
}
