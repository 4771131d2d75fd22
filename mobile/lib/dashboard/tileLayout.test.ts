import { createTile } from '../../testing/createTile';
import { layOutTiles } from './tileLayout';

const createTiles = (...kinds) => kinds.map((kind) => createTile({}, { kind }));
const listWidths = (tiles, gridWidth = 358, fontScale = 1) =>
  layOutTiles(tiles, gridWidth, fontScale).map(({ width }) => width);

test('two small tiles share a row, and a wide tile has its own', () => {
  expect(listWidths(createTiles('number', 'switch', 'chart'))).toEqual([173, 173, 358]);
});

test('a small tile without a neighbour fills its row', () => {
  expect(listWidths(createTiles('number', 'slider'))).toEqual([358, 358]);
});

test('the tiles of a row have the same height', () => {
  const [number, gauge] = layOutTiles(createTiles('number', 'gauge'), 358, 1);
  expect(number.minHeight).toBe(gauge.minHeight);
});

test('a long title gets a wide tile', () => {
  expect(listWidths([createTile({ key: 'pressure_at_sea_level' }), createTile()])).toEqual([
    358, 358,
  ]);
});

test('text at 200% gets one column', () => {
  expect(listWidths(createTiles('number', 'number'), 358, 2)).toEqual([358, 358]);
});

test('a tablet gets four columns', () => {
  expect(listWidths(createTiles('number', 'number', 'chart'), 824)).toEqual([200, 200, 400]);
});
