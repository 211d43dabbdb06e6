import {getColumnCount} from '../Tile';

test.each([
  [358, 1, 3],
  [288, 1, 3],
  [358, 2, 2],
  [288, 2, 1],
])('a grid of width %i at font scale %i has %i columns', (width, fontScale, expected) => {
  expect(getColumnCount({width, fontScale, columns: 3, minTileWidth: 80})).toBe(expected);
});
