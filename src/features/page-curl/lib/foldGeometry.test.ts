import * as fc from 'fast-check';

import {getFold, type Fold} from './foldGeometry';

const SIZE = {width: 400, height: 800};

const anchorArbitrary = fc.record({
  y: fc.integer({min: 0, max: 800}),
  tilt: fc.double({min: -2, max: 2, noNaN: true}),
});
const progressArbitrary = fc
  .integer({min: 0, max: 1000})
  .map(value => value / 1000);

/** Positive on the lifted side of the fold. */
function getDistance({angle, offset}: Fold, x: number, y: number) {
  return (x - 200) * Math.cos(angle) + (y - 400) * Math.sin(angle) - offset;
}

it('lies on the free edge before a turn', () => {
  expect(getFold(SIZE, {y: 700, tilt: 0.4}, 0)).toEqual({
    angle: 0,
    offset: 200,
    elevation: 0,
  });
});

it('lies on the spine after a turn', () => {
  expect(getFold(SIZE, {y: 700, tilt: 0.4}, 1)).toEqual({
    angle: 0,
    offset: -200,
    elevation: 0,
  });
});

it('halves the page in the middle of a turn without tilt', () => {
  expect(getFold(SIZE, {y: 400, tilt: 0}, 0.5)).toEqual({
    angle: 0,
    offset: 0,
    elevation: 1,
  });
});

it.each([
  ['bottom', {y: 700, tilt: 0.4}, [false, true]],
  ['top', {y: 100, tilt: -0.4}, [true, false]],
])(
  'lifts only the %s corner when it is dragged there',
  (_, anchor, expected) => {
    const fold = getFold(SIZE, anchor, 0.15);

    expect([0, 800].map(y => getDistance(fold, 400, y) > 0)).toEqual(expected);
  },
);

it('never lifts the spine', async () => {
  await fc.assert(
    fc.property(anchorArbitrary, progressArbitrary, (anchor, progress) => {
      const fold = getFold(SIZE, anchor, progress);

      expect(
        Math.max(getDistance(fold, 0, 0), getDistance(fold, 0, 800)),
      ).toBeLessThan(1e-6);
    }),
    {seed: 1},
  );
});

it('keeps the free edge under the pointer', async () => {
  await fc.assert(
    fc.property(anchorArbitrary, progressArbitrary, (anchor, progress) => {
      const fold = getFold(SIZE, anchor, progress);
      const pointerX = 400 * (1 - 2 * progress);

      const mirroredX =
        pointerX -
        2 * getDistance(fold, pointerX, anchor.y) * Math.cos(fold.angle);

      expect(mirroredX).toBeCloseTo(400);
    }),
    {seed: 1},
  );
});
