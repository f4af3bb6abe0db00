import { ImageManipulator } from 'expo-image-manipulator';

import { resizeImage } from '@/services/engines/resizeImage';
import { qualityLadder, standardLadder } from '@/utils/imageSizeSearch';

import { MemoryStorage } from '../fakes/MemoryStorage';
import { fc } from './property';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } }));

/** A manipulator with the phones' habits: Android truncates the quality, and iOS may lose a pixel in a turn. */
function onPhone({ onSave = () => {}, photo = { width: 4000, height: 3000 } } = {}) {
  const storage = new MemoryStorage();
  const held = new Set();
  const reductions = [];
  const saves = [];
  const shared = (object) => {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  };
  const save = async (size, compress) => {
    const quality = Math.trunc(compress * 100);
    const uri = `cache://${saves.push({ ...size, quality })}`;
    storage.outside.set(uri, Buffer.alloc(Math.ceil((size.width * size.height * quality) / 10_000)));
    onSave();
    return { uri };
  };
  const source = { path: 'job/in.jpeg', ...photo };
  const opened = [];
  let latest = source;
  const redrawImage = jest.fn(async ({ frame, output }) => {
    await storage.write(output, Buffer.alloc(1));
    return (latest = { ...frame, path: output, sizeBytes: 1 });
  });
  ImageManipulator.manipulate = (from) => {
    let { width, height } = typeof from === 'string' ? latest : from;
    opened.push(width);
    const become = (size) => {
      ({ width, height } = size);
      return context;
    };
    const context = shared({
      crop: become,
      rotate: () => become({ width: height - 1, height: width }),
      resize(size) {
        reductions.push(width / size.width, height / size.height);
        return become(size);
      },
      renderAsync: async () =>
        shared({ width, height, saveAsync: ({ compress }) => save({ width, height }, compress) }),
    });
    return context;
  };
  const request = { source, output: 'job/out.jpeg', format: 'jpeg', minBytes: null, maxBytes: null };
  const resize = (changes, control?) =>
    resizeImage({ storage, redrawImage }, { ...request, ladder: standardLadder(80), ...changes }, control);
  const leftBehind = () => [...storage.files.keys(), ...storage.outside.keys(), ...held];
  return { resize, leftBehind, reductions, saves, opened };
}

test('a search never scales by more than half at once, and leaves only its output', async () => {
  const { resize, leftBehind, reductions } = onPhone();
  const result = await resize({ size: { width: 1000, height: 750 }, maxBytes: 35 });
  expect(result).toEqual({ path: 'job/out.jpeg', width: 200, height: 150, quality: 10, sizeBytes: 30 });
  expect(Math.max(...reductions)).toBe(2);
  expect(leftBehind()).toEqual(['job/out.jpeg']);
});

test.each([
  ['one photo', [4000], {}],
  ['a small draft of 50 MP', [1020], { size: { width: 1020, height: 765 }, maxBytes: 60_000 }, 8160],
  ['no 50 MP', [], { size: { width: 4080, height: 3060 } }, 8160],
  ['no search at full size', [], { maxBytes: 60_000 }],
  ['no batch of photos', [], { batchSize: 2 }],
  ['no WebP', [], { foreign: true }],
])('the manipulator opens %s', async (_, widths, changes, width = 4000) => {
  const { resize, leftBehind, opened } = onPhone({ photo: { width, height: 0.75 * width } });
  await resize(changes);
  expect(opened).toEqual(widths);
  expect(leftBehind()).toEqual(['job/out.jpeg']);
});

test('a cancelled search leaves nothing', async () => {
  const controller = new AbortController();
  const { resize, leftBehind, saves } = onPhone({ onSave: () => saves.length === 5 && controller.abort() });
  const search = { size: { width: 1000, height: 750 }, maxBytes: 35 };
  await expect(resize(search, { signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });
  expect(leftBehind()).toEqual([]);
});

test('a turned picture is saved at exactly its size and quality', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 10, max: 100 }), async (quality) => {
      const { resize, saves } = onPhone();
      await resize({ rotation: 90, ladder: qualityLadder(quality) });
      expect(saves).toEqual([{ width: 3000, height: 4000, quality }]);
    }),
    { examples: [[29], [57], [58]] },
  ));
