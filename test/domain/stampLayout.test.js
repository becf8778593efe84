import range from 'lodash/range';
import { expect, test } from 'vitest';
import { getStampLayout, GRID_WIDTH } from '../../src/screens/Cards/face/stampLayout';

test('no card of 1 to 100 stamps is drawn higher than 60% of its width', () => {
  const tallCounts = range(1, 101).filter(
    (slotCount) => getStampLayout(slotCount).height > GRID_WIDTH * 0.6,
  );

  expect(tallCounts).toEqual([]);
});
