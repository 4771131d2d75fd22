import type { TileKind } from '@tinwire/protocol';
import { spacing } from '@tinwire/theme';
import type { VariableTile } from '../api/tiles';

export const TILE_GAP = spacing.md;

const MIN_COLUMN_WIDTH = 136;
const COLUMN_COUNTS = [4, 2];

const KIND_SIZES: Record<TileKind, { columnSpan: number; height: number }> = {
  number: { columnSpan: 1, height: 108 },
  gauge: { columnSpan: 1, height: 156 },
  switch: { columnSpan: 1, height: 124 },
  slider: { columnSpan: 2, height: 108 },
  chart: { columnSpan: 2, height: 156 },
  map: { columnSpan: 2, height: 220 },
};

export interface TileSize {
  width: number;
  minHeight: number;
}

/**
 * Fills rows in order. The tiles of a row share its whole width and have the same height, so the
 * grid has no holes. Large text gets fewer columns.
 */
export function layOutTiles(
  tiles: VariableTile[],
  gridWidth: number,
  fontScale: number,
): (TileSize & { tile: VariableTile })[] {
  const columnCount =
    COLUMN_COUNTS.find((count) => gridWidth / count >= MIN_COLUMN_WIDTH * fontScale) ?? 1;
  const countColumns = (row: VariableTile[]) =>
    row.reduce((sum, { kind }) => sum + KIND_SIZES[kind].columnSpan, 0);

  const rows: VariableTile[][] = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    if (row && countColumns([...row, tile]) <= columnCount) row.push(tile);
    else rows.push([tile]);
  }

  return rows.flatMap((row) => {
    const columnWidth = (gridWidth - TILE_GAP * (row.length - 1)) / countColumns(row);
    const height = Math.max(...row.map(({ kind }) => KIND_SIZES[kind].height));
    // A tile that has its row to itself just grows with its text.
    const minHeight = row.length > 1 ? height * Math.max(1, fontScale) : height;
    return row.map((tile) => ({
      tile,
      width: Math.floor(columnWidth * KIND_SIZES[tile.kind].columnSpan),
      minHeight,
    }));
  });
}
