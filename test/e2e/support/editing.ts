import { expect } from '@playwright/test';
import { constants, inflateSync } from 'node:zlib';

import { restingBox } from './restingBox';

/** Uses one page of Edit PDF's viewer. Places are in points from the page's top left as it shows. */
export function sheet(app, number: number, widthInPoints: number) {
  const picture = app.page.getByRole('img', { name: `Page ${number}`, exact: true }).last();
  const onScreen = async (...places) => {
    const { x, y, width } = await restingBox(picture);
    return places.map(([across, down]) => [x + (across * width) / widthInPoints, y + (down * width) / widthInPoints]);
  };
  return {
    picture,
    onScreen,
    tap: async (place) => app.page.touchscreen.tap(...(await onScreen(place))[0]),
    drag: async (...places) => swipe(app, await onScreen(...places)),
  };
}

/** Moves fingers over the screen together, each through its own places. */
export async function swipe({ page }, ...fingers: number[][][]) {
  const screen = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (progress) =>
    fingers.map((places, id) => {
      const [from, to] = [places[Math.floor(progress)], places[Math.ceil(progress)]];
      const [x, y] = from.map((start, axis) => start + (to[axis] - start) * (progress % 1));
      return { id, x, y };
    });
  const end = fingers[0].length - 1;
  await send('touchStart', at(0));
  for (let step = 1; step <= end * 8; step++) await send('touchMove', at(step / 8));
  await send('touchEnd', []);
  await screen.detach();
}

export async function answer(app, label: string, text: string, action = 'Done') {
  await app.page.getByRole('textbox', { name: label }).fill(text);
  await app.tap(action);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

export function goToPage(app, number: number) {
  return app.tap(/Go to page$/).then(() => answer(app, 'Page', String(number), 'Go'));
}

export async function annotationsOn(pdf, number: number) {
  return (await pdf.getPage(number)).getAnnotations();
}

/** All that an unencrypted file holds, with its streams unpacked, whether or not a reader would ever show it. */
export function everythingIn(bytes: Buffer) {
  const file = bytes.toString('latin1');
  const unpacked = [...file.matchAll(/stream\r?\n(.*?)endstream/gs)].map(([, data]) => {
    try {
      return inflateSync(Buffer.from(data, 'latin1'), { finishFlush: constants.Z_SYNC_FLUSH }).toString('latin1');
    } catch {
      return '';
    }
  });
  return [file, ...unpacked].join('\n');
}
