import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { globSync } from 'tinyglobby';

import { standardLadder } from '@/utils/imageSizeSearch';

import { NEW_PASSWORD, PASSWORD, SENTENCE, textMark } from '../../fixtures/sampleJobs';
import { colorAt, colorNameAt, openPdf, pageTexts, renderPage, worstLineError } from './readers';

const RICH = { path: 'locked rich.pdf', password: PASSWORD, page: 1 };
const ALBUM = { path: 'album.pdf', password: null };
const PRODUCT = { path: 'product.jpeg' };
const ON_BOTTLE = [0.275, 0.47];

const shown = ({ uri }) => Buffer.from(uri.split(',')[1], 'base64');

async function viewPdfs(run, written) {
  expect(await run('inspectPdf', RICH)).toMatchObject({ protection: 'password' });
  expect(await run('measurePdfPages', { ...RICH, pages: [1] })).toMatchObject([{ rotation: 0 }]);
  expect((await run('readPdfPageText', RICH)).text).toContain('Rich');
  expect(
    (await sharp(shown(await run('previewPdfPage', { ...RICH, maxSide: 400 }))).stats()).channels[0].min,
  ).toBeLessThan(100);
  expect(await sharp(await written('renderPdfPage', { ...RICH, dpi: 150, quality: 80 })).metadata()).toMatchObject({
    format: 'jpeg',
    density: 150,
  });
  const album = (dpi) => written('renderPdfPage', { ...ALBUM, page: 1, dpi, quality: 95 });
  const [whole, inTiles] = [await album(72), await album(216)];
  const { width, height } = await sharp(whole).metadata();
  const reduced = await sharp(inTiles).resize(width, height, { fit: 'fill' }).png().toBuffer();
  expect(await worstLineError(reduced, sharp(whole))).toBeLessThan(8);
}

async function rewritePdfs(run, written) {
  const { pageCount } = await run('inspectPdf', RICH);
  const sources = [RICH, RICH].map((source) => ({ ...source, name: 'rich' }));
  expect(
    (await openPdf(await written('mergePdfs', { sources, bookmarkEachFile: true, protectedLike: 0 }), PASSWORD))
      .numPages,
  ).toBe(2 * pageCount);
  expect(
    (
      await pageTexts(await openPdf(await written('protectPdf', { ...RICH, newPassword: NEW_PASSWORD }), NEW_PASSWORD))
    )[0],
  ).toContain('Rich');
  expect((await pageTexts(await openPdf(await written('unlockPdf', RICH))))[0]).toContain('Rich');
}

async function shrinkPdfs(run, written, read) {
  const half = read(ALBUM.path).length / 2;
  for (const smaller of [
    await written('shrinkPdf', { ...ALBUM, quality: 50, dpi: 72 }),
    await written('fitPdfUnder', { ...ALBUM, maxBytes: half }),
  ]) {
    expect(smaller.length).toBeLessThanOrEqual(half);
    expect((await openPdf(smaller)).numPages).toBe(2);
  }
}

async function editPdfs(run) {
  const texts = ['Zażółć "it\'s" </script> 50% #..', 'नमस्ते 🙂'];
  const annotations = texts.map((text, index) => ({ ...textMark(text), id: `mark ${index}` }));
  const { path } = await run('editPdf', {
    ...RICH,
    annotations,
    removedMarks: [],
    fieldValues: [],
    pages: null,
    output: 'edited.pdf',
  });
  expect((await run('readPdfPageMarks', { ...RICH, path })).marks.map(({ text }) => text)).toEqual(texts);
  expect((await run('readPdfFields', RICH)).length).toBeGreaterThan(0);
  const block = {
    text: 'Seen',
    fontSize: 12,
    width: 100,
    height: 40,
    color: '#000000',
    padding: 0,
    align: 'start',
    flow: 'wrap',
  };
  expect(await run('measureTextBlock', block)).toMatchObject({ fontSize: 12 });
  expect((await run('previewTextBlock', block)).outline).toMatch(/^M/);
}

async function convertPictures(run, written) {
  expect(await run('inspectImage', PRODUCT)).toMatchObject({ format: 'jpeg', width: 600, height: 450 });
  const half = { width: 300, height: 225 };
  const pages = [{ ...half, pictures: [{ ...PRODUCT, rotation: 0, rect: { x: 0, y: 0, w: 300, h: 225 } }] }];
  const padded = await written('finishImage', { ...PRODUCT, minBytes: 100_000 });
  expect(padded.length).toBeGreaterThanOrEqual(100_000);
  const layout = { crop: { x: 0, y: 0, w: 600, h: 450 }, size: half, frame: half, rotation: 0 };
  const halved = { ...PRODUCT, ...layout, ladder: standardLadder(100), minBytes: null };
  const searched = await written('redrawImage', { ...halved, format: 'jpeg', maxBytes: 5000 });
  expect(searched.length).toBeLessThanOrEqual(5000);
  for (const picture of [
    padded,
    shown(await run('previewImage', { ...PRODUCT, maxSide: 200 })),
    await written('copyWithoutLocation', PRODUCT),
    searched,
    await written('redrawImage', { ...halved, format: 'png', maxBytes: null }),
    await renderPage(await openPdf(await written('buildPdf', { pages })), 1),
  ]) {
    expect(await colorNameAt(picture, ...ON_BOTTLE)).toBe('red');
  }
  const { height } = await run('previewSignature', { path: 'text.png' });
  expect(height).toBeLessThan(200);
  expect(await sharp(await written('cleanSignature', { path: 'text.png' })).metadata()).toMatchObject({ height });
}

async function scanPages(run, written, read) {
  const corners = await run('findPageCorners', { path: 'page.jpeg' });
  const outline = await run('outlinePage', { base64: read('page.jpeg').toString('base64') });
  expect(outline[0].x).toBeCloseTo(corners[0].x, 1);
  const page = { path: 'page.jpeg', corners, filter: 'bw', rotation: 0 };
  for (const cut of [
    shown(await run('previewScanPage', { ...page, maxSide: 300 })),
    await written('writeScanPage', { ...page, quality: 80 }),
  ]) {
    const { width, height } = await sharp(cut).metadata();
    expect(width / height).toBeCloseTo(210 / 297, 1);
    expect(await colorNameAt(cut, 0.04, 0.04)).toBe('white');
  }
}

async function readText(run) {
  expect((await run('recognizeText', { path: 'text.png', language: 'eng' })).text).toBe(SENTENCE);
  expect((await run('recognizePdfPage', { ...RICH, language: 'eng' })).text).toContain('Rich');
}

async function cutOut(run, written) {
  const rough = await run('findSubject', { ...PRODUCT, copy: 'copy', output: 'rough.png' });
  const { mask } = await run('refineSubject', { ...rough, output: 'mask.png' });
  const subject = { ...PRODUCT, mask, strokes: [] };
  for (const cutout of [
    shown(await run('previewCutout', { ...subject, maxSide: 300 })),
    await written('writeCutout', { ...subject, background: 'transparent', squarePx: null, quality: 80 }),
  ]) {
    expect([(await colorAt(cutout, ...ON_BOTTLE))[3], (await colorAt(cutout, 0.9, 0.1))[3]]).toEqual([255, 0]);
  }
}

async function framePortraits(run, written) {
  const look = { path: 'portrait.jpeg', cutOut: true };
  const { crownY, chinY } = await run('measurePortrait', look);
  expect(Math.abs(chinY - crownY - 420)).toBeLessThan(30);
  expect((await sharp(shown(await run('previewPortrait', look))).stats()).isOpaque).toBe(false);
  const crop = { x: -350, y: -300, w: 700, h: 700 };
  const photo = await written('drawPortrait', {
    ...look,
    crop,
    size: { width: 600, height: 600 },
    background: '#FFFFFF',
  });
  expect(await colorAt(photo, 0.05, 0.05)).toEqual([255, 255, 255, 255]);
}

/** Runs every task of the protocol, and checks what each gives back. */
export async function runEveryTask({ bridge, read }) {
  const ran = new Set();
  const run = (task, request) => {
    ran.add(task);
    return bridge
      .run(task, request)
      .catch((error) => Promise.reject(new Error(`${task}: ${error.message}\n${error.detail}`)));
  };
  const written = (task, request) => run(task, { ...request, output: task }).then(() => read(task));

  for (const group of [
    viewPdfs,
    rewritePdfs,
    shrinkPdfs,
    editPdfs,
    convertPictures,
    scanPages,
    readText,
    cutOut,
    framePortraits,
  ]) {
    await test.step(group.name, () => expect.soft(group(run, written, read)).resolves.toBeUndefined());
  }

  const protocol = globSync('engine/protocol/*.ts')
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const declared = [...protocol.matchAll(/^ {2}(\w+)\(\s*request: (?!never)/gm)].map(([, task]) => task);
  expect([...ran].sort()).toEqual(declared.sort());
}
