import { Semaphore } from 'es-toolkit';

import type { OcrLanguage } from '@/constants/ocrLanguages';
import { OCR_WORKERS } from '@/constants/ocrWorkers';
import { openPicture } from '@/engine/image/openPicture';
import { drawnStrips } from '@/engine/image/strips';
import type { RequestOf } from '@/engine/protocol';
import type { Task, TaskContext } from '@/engine/worker/task';
import { scaledSize } from '@/utils/geometry';

import { blankGray, writeLuma, type Gray } from './gray';
import type { TextModels } from './models';
import { recognize } from './recognize';

// Small print on a whole page is sharp at this size.
const MAX_PIXELS = 16e6;
const PDF_DPI = 250;

/** A pool starts a worker for each call at once, so holding calls back is what keeps it small. */
function atMost(count: number): <T>(call: () => Promise<T>) => Promise<T> {
  const turns = new Semaphore(count);
  return async (call) => {
    await turns.acquire();
    return call().finally(() => turns.release());
  };
}

async function modelsFor(language: OcrLanguage, context: TaskContext): Promise<TextModels> {
  const paddle = context.delegate<typeof import('./paddle.worker')>();
  const tesseract = context.delegate<typeof import('./tesseract.worker')>();
  // After a huge photo or a long rest, the runtime is compiled again, which two at once have no room for.
  await paddle.loadDetector(null);
  const askPaddle = atMost(OCR_WORKERS.paddle);
  const askTesseract = atMost(OCR_WORKERS.tesseract);
  return {
    mapText: (picture) => askPaddle(() => paddle.mapText(picture)),
    readCharacters: (line) => askPaddle(() => paddle.readCharacters(line)),
    readWords: (line) => askTesseract(() => tesseract.readWords({ line, language })),
    isWord: (text) => askTesseract(() => tesseract.isWord({ text, language })),
  };
}

async function openGray(request: RequestOf<'recognizeText'>, context: TaskContext): Promise<Gray> {
  const { x, y, w, h } = request.region ?? { x: 0, y: 0, w: 1, h: 1 };
  const picture = await openPicture(request, context);
  const part = { width: picture.width * w, height: picture.height * h };
  const gray = blankGray(scaledSize(part, Math.min(1, Math.sqrt(MAX_PIXELS / (part.width * part.height)))));
  const [width, height] = [gray.width / w, gray.height / h];
  // Text on a see-through ground may be black or white, and both show on grey.
  const strips = drawnStrips(
    gray,
    (surface) => surface.drawImage(picture, -Math.round(x * width), -Math.round(y * height), width, height),
    'silver',
  );
  for (const { data, top } of strips) writeLuma(data, gray.data.subarray(top * gray.width));
  picture.close();
  return gray;
}

async function drawGray(request: RequestOf<'recognizePdfPage'>, context: TaskContext): Promise<Gray> {
  const pdfium = context.delegate<typeof import('@/engine/pdf/view/pdfium.worker')>();
  const pixels = await pdfium.drawPdfPage({ ...request, dpi: PDF_DPI });
  const gray = blankGray(pixels);
  writeLuma(pixels.data, gray.data);
  return gray;
}

export const recognizeText: Task<'recognizeText'> = async (request, context) =>
  recognize(await openGray(request, context), await modelsFor(request.language, context), context.progress);

export const recognizePdfPage: Task<'recognizePdfPage'> = async (request, context) =>
  recognize(await drawGray(request, context), await modelsFor(request.language, context), context.progress);
