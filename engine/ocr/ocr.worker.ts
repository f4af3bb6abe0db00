import { range } from 'es-toolkit';

import type { OcrLanguage } from '@/constants/ocrLanguages';
import { OCR_WORKERS } from '@/constants/workers';
import type { Surface } from '@/engine/image/canvas';
import { openPicture } from '@/engine/image/openPicture';
import { drawnStrips } from '@/engine/image/strips';
import { lumasOf } from '@/engine/pixels/luma';
import type { RequestOf } from '@/engine/protocol';
import type { RecognizedText } from '@/engine/protocol/ocr';
import type { Task, TaskContext } from '@/engine/worker/task';
import { scaledSize, WHOLE } from '@/utils/geometry';

import { Sampler, type Gray } from './gray';
import type { TextModels } from './models';
import { recognize } from './recognize';

// Small print on a whole page is sharp at this size.
const MAX_PIXELS = 16e6;
const PDF_DPI = 250;
/** A photo of up to 17 MP opens beside models that have been at work. For a larger one, some of them end. */
const BESIDE_MODELS = { ceiling: 136e6 };

let modelsHaveRun = false;

async function modelsFor(language: OcrLanguage, context: TaskContext): Promise<TextModels> {
  const paddle = context.delegate<typeof import('./paddle.worker')>();
  const tesseract = context.delegate<typeof import('./tesseract.worker')>();
  // After a huge photo or a long rest, the runtime is compiled again, which two at once have no room for.
  await paddle.loadDetector(null);
  // They load their language while the lines are sought. A failure shows again at the first line.
  void Promise.allSettled(range(OCR_WORKERS.tesseract).map(() => tesseract.loadLanguage(language)));
  return {
    mapText: paddle.mapText,
    readCharacters: paddle.readCharacters,
    readWords: (line) => tesseract.readWords({ line, language }),
    isWord: (text) => tesseract.isWord({ text, language }),
  };
}

async function openGray(request: RequestOf<'recognizeText'>, context: TaskContext): Promise<Gray> {
  const { x, y, w, h } = request.region ?? WHOLE;
  const picture = await openPicture(request, context, modelsHaveRun ? BESIDE_MODELS : {});
  const part = { width: picture.width * w, height: picture.height * h };
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (part.width * part.height)));
  const size = scaledSize(part, scale);
  const [width, height] = [size.width / w, size.height / h];
  const draw = (surface: Surface): void => {
    // Without it, a sideways photo is turned in two thirds of the time.
    surface.imageSmoothingEnabled = scale < 1;
    surface.drawImage(picture, -Math.round(x * width), -Math.round(y * height), width, height);
  };
  // Text on a see-through ground may be black or white, and both show on grey.
  const gray = { ...size, data: lumasOf(drawnStrips(size, draw, 'silver'), size) };
  picture.close();
  return gray;
}

function drawGray(request: RequestOf<'recognizePdfPage'>, context: TaskContext): Promise<Gray> {
  const pdfium = context.delegate<typeof import('@/engine/pdf/view/pdfium.worker')>();
  return pdfium.drawPdfPage({ ...request, dpi: PDF_DPI });
}

async function read(picture: Gray, language: OcrLanguage, context: TaskContext): Promise<RecognizedText> {
  const sampler = new Sampler(picture);
  const text = await recognize(sampler, await modelsFor(language, context), context.progress);
  sampler.close();
  modelsHaveRun = true;
  return text;
}

export const recognizeText: Task<'recognizeText'> = async (request, context) =>
  read(await openGray(request, context), request.language, context);

export const recognizePdfPage: Task<'recognizePdfPage'> = async (request, context) =>
  read(await drawGray(request, context), request.language, context);
