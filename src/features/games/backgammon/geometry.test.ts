import { createGeometry, widenTarget } from './geometry';
import { listSlots, reassignSlots } from './position';

// The space that a 360 × 640 phone leaves for the board.
const geometry = createGeometry({ width: 344, height: 360 });

it('puts the viewer’s home board at the bottom right', () => {
  for (const index of [1, 2, 3, 4, 5, 6]) {
    const { x, y } = geometry.getCenter({ index, stackIndex: 0 });

    expect([x > 344 / 2, y > 360 / 2]).toEqual([true, true]);
  }
});

it('draws the opponent’s point 24 on the viewer’s point 1', () => {
  expect(geometry.getArea(24, false)).toEqual(geometry.getArea(1, true));
});

it('widens a target to 48 where its neighbours are not targets', () => {
  const targets = [geometry.getArea(8), geometry.getArea(17)];

  expect(widenTarget(targets[0], targets, 344).width).toBeCloseTo(48);
});

it('divides the space between neighbouring targets at their border', () => {
  const targets = [geometry.getArea(9), geometry.getArea(8)];

  const [left, right] = targets.map((area) => widenTarget(area, targets, 344));

  expect(left.left + left.width).toBeCloseTo(targets[1].left);
  expect(right.left).toBeCloseTo(targets[1].left);
});

it('moves only the top checker of a stack that shrinks', () => {
  const actual = reassignSlots(listSlots([0, 1, 2]), [0, 2, 1]);

  expect(actual).toEqual([
    { index: 1, stackIndex: 0 },
    { index: 2, stackIndex: 0 },
    { index: 1, stackIndex: 1 },
  ]);
});
