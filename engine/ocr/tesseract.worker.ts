import { noop } from 'es-toolkit';
import { gunzipSync } from 'fflate';
import createTesseract, { type TessBaseAPI, type TesseractModule } from 'tesseract.js-core/tesseract-core-simd-lstm.js';

import type { OcrLanguage } from '@/constants/ocrLanguages';
import { free } from '@/engine/worker/free';
import type { Assets } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';

import type { Gray } from './gray';
import type { WordReading } from './models';

// Values of Tesseract's enums, which this build leaves undefined.
const LSTM_ONLY = 1;
const RAW_LINE = 13;
const WORD = 3;

const WITHOUT_COPY = { canOwn: true };

interface Tesseract {
  core: TesseractModule;
  api: TessBaseAPI;
  language?: OcrLanguage;
}

let started: Promise<Tesseract> | undefined;

async function start(assets: Assets): Promise<Tesseract> {
  const compiled = await assets.wasm('tesseract.wasm');
  const core = await createTesseract({
    instantiateWasm: (imports, receive) => void WebAssembly.instantiate(compiled, imports).then(receive),
    // Its remarks can quote what it reads.
    printErr: noop,
  });
  return { core, api: new core.TessBaseAPI() };
}

export function warm(assets: Assets): Promise<Tesseract> {
  return (started ??= start(assets));
}

async function tesseractFor(language: OcrLanguage, assets: Assets): Promise<Tesseract> {
  const tesseract = await warm(assets);
  if (tesseract.language === language) return tesseract;

  const { core, api } = tesseract;
  const packed = await bytesOf(await assets.asset(`tesseract-${language}.gz`));
  const unpacked = gunzipSync(packed);
  const file = `${language}.traineddata`;
  core.FS.writeFile(file, unpacked, WITHOUT_COPY);
  if (api.Init(null, language, LSTM_ONLY) !== 0) throw new Error(`Tesseract refused ${file}`);
  core.FS.unlink(file);
  free(packed, unpacked);
  api.SetPageSegMode(RAW_LINE);
  // Lines arrive dark on light, so a second, inverted try would only cost time.
  api.SetVariable('tessedit_do_invert', '0');
  tesseract.language = language;
  return tesseract;
}

export async function loadLanguage(language: OcrLanguage, assets: Assets): Promise<void> {
  await tesseractFor(language, assets);
}

function asPgm({ data, width, height }: Gray): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

export async function readWords(
  { line, language }: { line: Gray; language: OcrLanguage },
  assets: Assets,
): Promise<WordReading[]> {
  const { core, api } = await tesseractFor(language, assets);
  const file = asPgm(line);
  core.FS.writeFile('/input', file, WITHOUT_COPY);
  api.SetImageFile(1, 0);
  free(line.data, file);
  api.Recognize(null);

  const cursor = api.GetIterator();
  if (!core.getPointer(cursor)) return [];
  const words: WordReading[] = [];
  do {
    if (cursor.Empty(WORD)) continue;
    const { x0, x1 } = cursor.getBoundingBox(WORD);
    words.push({
      text: cursor.GetUTF8Text(WORD).trim(),
      start: x0,
      end: x1,
      confidence: cursor.Confidence(WORD) / 100,
      inDictionary: cursor.WordIsFromDictionary(),
    });
  } while (cursor.Next(WORD));
  core.destroy(cursor);
  return words.filter(({ text }) => text);
}

export async function isWord(
  { text, language }: { text: string; language: OcrLanguage },
  assets: Assets,
): Promise<boolean> {
  return (await tesseractFor(language, assets)).api.IsValidWord(text) > 0;
}
