import {
  getDragAnchor,
  getDragProgress,
  shouldCompleteTurn,
  type Drag,
} from './dragGeometry';

const SIZE = {width: 400, height: 800};

function createDrag(
  direction: 1 | -1,
  startX: number,
  pointerX: number,
  y = 600,
): Drag {
  return {direction, start: {x: startX, y}, pointer: {x: pointerX, y}};
}

describe('getDragProgress', () => {
  it.each([
    ['starts flat for a forward drag', createDrag(1, 300, 300), 0],
    ['moves the free edge to the pointer', createDrag(1, 300, 100), 0.375],
    [
      'stays flat behind the start of a forward drag',
      createDrag(1, 300, 380),
      0,
    ],
    ['starts turned for a backward drag', createDrag(-1, 60, 60), 1],
    ['moves the fold to the pointer', createDrag(-1, 60, 300), 0.25],
  ])('%s', (_, drag, expected) => {
    expect(getDragProgress(SIZE, drag)).toBe(expected);
  });
});

describe('getDragAnchor', () => {
  it.each([
    [80, -1],
    [400, 1],
    [720, 1],
  ])('gives a drag at y = %d a tilt with sign %d', (y, expectedSign) => {
    expect(
      Math.sign(getDragAnchor(SIZE, createDrag(1, 380, 200, y)).tilt),
    ).toBe(expectedSign);
  });
});

describe('shouldCompleteTurn', () => {
  it.each([
    ['completes a long, slow drag', createDrag(1, 380, 200), 0, true],
    ['cancels a short, slow drag', createDrag(1, 380, 330), -100, false],
    ['completes a short flick', createDrag(1, 380, 330), -900, true],
    [
      'cancels a long drag that is flicked back',
      createDrag(1, 380, 100),
      900,
      false,
    ],
    ['completes a backward flick', createDrag(-1, 20, 60), 900, true],
  ])('%s', (_, drag, velocityX, expected) => {
    expect(shouldCompleteTurn(SIZE, drag, velocityX)).toBe(expected);
  });
});
