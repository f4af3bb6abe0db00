import {
  AT_START,
  movedCamera,
  pagesInView,
  rectInView,
  STILL,
  stripOf,
  viewToStrip,
} from '@/features/editPdf/services/camera';
import { nudged, resized, scaled, shifted } from '@/features/editPdf/services/markGeometry';
import { newFigure, newMark } from '@/features/editPdf/services/newMarks';
import { snapToWords } from '@/features/editPdf/services/snapToWords';
import { CROSS } from '@/utils/marks/figures';
import {
  centreOf,
  cornersOf,
  distanceToRect,
  mapPoint,
  mapRect,
  pageToUpright,
  uprightToPage,
} from '@/utils/pageSpace';

import { fc } from './property';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ x: between(-900, 900), y: between(-900, 900) });
const sizes = fc.record({ width: between(100, 2000), height: between(100, 2000) });
const pages = fc.record({
  page: fc.constant(1),
  box: fc.tuple(points, sizes).map(([corner, { width, height }]) => ({ ...corner, w: width, h: height })),
  rotation: fc.constantFrom(0, 90, 180, 270),
});
const near = ({ x, y }) => ({ x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) });

describe('page space', () => {
  test.each([
    [0, { x: 10, y: 220 }],
    [90, { x: 10, y: 20 }],
    [180, { x: 110, y: 20 }],
    [270, { x: 110, y: 220 }],
  ])('at %d degrees the top left of a cropped page is %o', (rotation, corner) => {
    expect(mapPoint(uprightToPage({ x: 10, y: 20, w: 100, h: 200 }, rotation), { x: 0, y: 0 })).toEqual(corner);
  });

  test('a point comes back from the screen as it went', () => {
    fc.assert(
      fc.property(pages, points, ({ box, rotation }, point) => {
        expect(mapPoint(uprightToPage(box, rotation), mapPoint(pageToUpright(box, rotation), point))).toEqual(
          near(point),
        );
      }),
    );
  });
});

describe('a mark', () => {
  test('stays on its page, and keeps its strokes inside it, however it is moved and resized', () => {
    fc.assert(
      fc.property(pages, points, between(-2, 500), sizes, (page, by, factor, size) => {
        const cross = shifted(newFigure(page, centreOf(page.box), CROSS, '#000000'), page.box, by);
        for (const mark of [
          cross,
          scaled(cross, page, factor),
          resized(newMark('rect', page, cross.rect, ''), page, size),
        ]) {
          for (const corner of cornersOf(mark.rect)) expect(distanceToRect(corner, page.box)).toBeLessThan(1e-6);
          for (const point of mark.points ?? []) expect(distanceToRect(point, mark.rect)).toBe(0);
        }
      }),
    );
  });

  test('moves the way that the arrow points, and grows away from its top left', () => {
    fc.assert(
      fc.property(pages, (page) => {
        const shown = (mark) => mapRect(pageToUpright(page.box, page.rotation), mark.rect);
        const cross = newFigure(page, centreOf(page.box), CROSS, '#000000');
        const { x, y } = shown(cross);
        expect(shown(nudged(cross, page, { x: 3, y: -5 }))).toMatchObject(near({ x: x + 3, y: y - 5 }));
        expect(shown(scaled(cross, page, 1.5))).toMatchObject(near({ x, y }));
      }),
    );
  });
});

describe('the camera', () => {
  const view = { width: 390, height: 600 };

  test('never leaves the pages', () => {
    const moves = fc.array(fc.tuple(between(0.2, 5), points, points));
    fc.assert(
      fc.property(fc.array(sizes, { minLength: 1 }), moves, (sheets, steps) => {
        const strip = stripOf(sheets, view);
        const camera = steps.reduce((before, step) => movedCamera(strip, before, ...step), AT_START);
        const { x, y, w } = rectInView(strip, camera);
        const { first, last, current } = pagesInView(strip, camera);
        expect(Math.min(x, y, view.width - x - w, strip.tops.at(-1) - y)).toBeGreaterThan(-1e-6);
        expect([0, first, current, last].every((index, at, all) => index <= (all[at + 1] ?? sheets.length - 1))).toBe(
          true,
        );
      }),
    );
  });

  test('zooms about the fingers, also 2,000 pages down', () => {
    const strip = stripOf(Array(2000).fill({ width: 595, height: 842 }), view);
    const [before, focus] = [
      { ...AT_START, slot: 1990.3 },
      { x: 120, y: 400 },
    ];
    const after = movedCamera(strip, before, 6, focus, STILL);
    expect(viewToStrip(strip, after, focus)).toEqual(near(viewToStrip(strip, before, focus)));
  });

  test('is on the page that was jumped to, even where several fit the view', () => {
    const strip = stripOf(Array(9).fill({ width: 16, height: 9 }), view);
    for (let slot = 0; slot < 9; slot++) expect(pagesInView(strip, { ...AT_START, slot }).current).toBe(slot);
  });
});

describe('a highlight', () => {
  const word = (text, x, y, line) => ({ text, line, rect: { x, y, w: 40, h: 10 } });
  const words = [
    word('a', 0, 100, 0),
    word('b', 50, 100, 0),
    word('footer', 0, 0, 1),
    word('c', 0, 80, 2),
    word('d', 50, 80, 2),
  ];

  test('takes whole words, a line at a time, in either direction, and no footer in between', () => {
    const [from, to] = [
      { x: 70, y: 105 },
      { x: 10, y: 85 },
    ];
    expect(snapToWords(words, from, to, 5, 0)).toEqual([words[1].rect, words[3].rect]);
    expect(snapToWords(words, to, from, 5, 0)).toEqual([words[1].rect, words[3].rect]);
  });

  test('snaps to nothing when it starts away from all words', () => {
    expect(snapToWords(words, { x: 300, y: 300 }, { x: 10, y: 85 }, 5, 0)).toEqual([]);
  });

  test('takes single characters of Chinese', () => {
    const areas = snapToWords([word('租赁合同', 0, 0, 0)], { x: 15, y: 5 }, { x: 25, y: 5 }, 5, 0);
    expect(areas).toEqual([{ x: 10, y: 0, w: 20, h: 10 }]);
  });
});
