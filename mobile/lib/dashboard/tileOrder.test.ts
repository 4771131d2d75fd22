import { createTile } from '../../testing/createTile';
import { sortUndeclaredLast } from './tileOrder';

test('a tile that is not in the script follows the others, which keep their order', () => {
  const tiles = [
    createTile({ key: 'uptime', declared: false }),
    createTile({ key: 'temp' }),
    createTile({ key: 'door' }),
  ];

  expect(sortUndeclaredLast(tiles).map(({ id }) => id)).toEqual(['temp', 'door', 'uptime']);
});
