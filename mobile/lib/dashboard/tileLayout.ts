import type { TileKind } from '@tinwire/protocol';
import { spacing } from '@tinwire/theme';
import type { VariableTile } from '../api/tiles';

export const TILE_GAP = spacing.md;

const MIN_COLUMN_WIDTH = 136;
const COLUMN_COUNTS = [4, 2];
const WIDE_KINDS: TileKind[] = ['slider', 'chart', 'map'];
/** The padding and the icon beside a tile's title. */
const TITLE_INSET = 64;
const TITLE_CHARACTER_WIDTH = 8;

const BASE_HEIGHT = 112;
const KIND_HEIGHTS: Partial<Record<TileKind, number>> = {
  switch: 124,
  gauge: 156,
  chart: 156,
  map: 220,
};

export interface TileSize {
  width: number;
  minHeight: number;
}

/**
 * Fills rows in order. The tiles of a row share its whole width and have the same height, so the
 * grid has no holes. A long title gets two columns, and large text fewer columns in all.
 */
export function layOutTiles(
  tiles: VariableTile[],
  gridWidth: number,
  fontScale: number,
): (TileSize & { tile: VariableTile })[] {
  const columnCount =
    COLUMN_COUNTS.find((count) => gridWidth / count >= MIN_COLUMN_WIDTH * fontScale) ?? 1;
  const titleWidth = (gridWidth + TILE_GAP) / columnCount - TILE_GAP - TITLE_INSET;
  const maxTitleLength = titleWidth / (TITLE_CHARACTER_WIDTH * fontScale);
  const getColumnSpan = ({ kind, variableKey }: VariableTile) =>
    WIDE_KINDS.includes(kind) || variableKey.length > maxTitleLength ? 2 : 1;
  const countColumns = (row: VariableTile[]) =>
    row.reduce((sum, tile) => sum + getColumnSpan(tile), 0);

  const rows: VariableTile[][] = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    if (row && countColumns([...row, tile]) <= columnCount) row.push(tile);
    else rows.push([tile]);
  }

  return rows.flatMap((row) => {
    const columnWidth = (gridWidth - TILE_GAP * (row.length - 1)) / countColumns(row);
    const height = Math.max(...row.map(({ kind }) => KIND_HEIGHTS[kind] ?? BASE_HEIGHT));
    // A tile that has its row to itself just grows with its content.
    const minHeight = row.length > 1 ? height * Math.max(1, fontScale) : BASE_HEIGHT;
    return row.map((tile) => ({
      tile,
      width: Math.floor(columnWidth * getColumnSpan(tile)),
      minHeight,
    }));
  });
}
