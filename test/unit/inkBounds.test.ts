import { gridOf } from '@/engine/pixels/grid';
import { inkBounds } from '@/engine/resize/inkBounds';

const SIZE = { width: 300, height: 100 };

/** Marks are [left, top, right, bottom], on evenly lit paper. */
function boundsOf(...marks: number[][]) {
  const ink = gridOf(SIZE, (index) => {
    const [x, y] = [index % SIZE.width, Math.floor(index / SIZE.width)];
    return Number(marks.some(([left, top, right, bottom]) => x >= left && x <= right && y >= top && y <= bottom));
  });
  const found = inkBounds(
    ink,
    gridOf(SIZE, () => 600),
  );
  return found && [found.left, found.top, found.right, found.bottom];
}

const WORD = [20, 40, 120, 60];

test('small letters that trail one after another all belong', () => {
  const letters = [130, 142, 154, 166].map((left) => [left, 50, left + 2, 60]);
  expect(boundsOf(WORD, ...letters)).toEqual([20, 40, 168, 60]);
});

test('a second word belongs however far off it is, and a far speck doesn’t', () => {
  expect(boundsOf(WORD, [220, 45, 260, 55], [280, 90, 282, 92])).toEqual([20, 40, 260, 60]);
});

test('a line that runs off the picture is left out', () => {
  expect(boundsOf(WORD, [0, 5, 299, 8])).toEqual(WORD);
});

test('in a picture that is already trimmed, words that touch its edge stay', () => {
  expect(boundsOf([0, 20, 100, 60], [200, 20, 299, 60])).toEqual([0, 20, 299, 60]);
  expect(boundsOf([2, 10, 100, 90], [200, 20, 299, 60])).toEqual([2, 10, 299, 90]);
});

test('blank paper, or a speck on it, is no signature', () => {
  expect([boundsOf(), boundsOf([50, 50, 52, 52])]).toEqual([undefined, undefined]);
});
