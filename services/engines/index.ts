import type { PdfTasks, PictureTasks } from '@/engine/protocol';
import type { CutoutTasks } from '@/engine/protocol/cutout';
import type { OcrTasks } from '@/engine/protocol/ocr';

import type { Control } from './control';
import type { EngineBridge } from './EngineBridge';

/** Every call reports progress and can be cancelled. One that fails or is cancelled leaves no output. */
type Client<Tasks> = {
  [Name in keyof Tasks]: Tasks[Name] extends (request: infer Request) => infer Result
    ? (request: Request, control?: Control) => Promise<Result>
    : never;
};

export type PdfEngine = Client<PdfTasks>;
export type ImageEngine = Client<PictureTasks>;
export type OcrEngine = Client<OcrTasks>;
export type BackgroundRemover = Client<CutoutTasks>;

export interface Engines extends Pick<EngineBridge, 'warm' | 'release'> {
  pdf: PdfEngine;
  image: ImageEngine;
  ocr: OcrEngine;
  backgroundRemover: BackgroundRemover;
}

function clientOf<Tasks>(bridge: EngineBridge): Client<Tasks> {
  return new Proxy({} as Client<Tasks>, {
    get: (_, task: string) => (request: unknown, control?: Control) => bridge.run(task, request, control),
  });
}

export function createEngines(bridge: EngineBridge): Engines {
  return {
    pdf: clientOf<PdfTasks>(bridge),
    image: clientOf<PictureTasks>(bridge),
    ocr: clientOf<OcrTasks>(bridge),
    backgroundRemover: clientOf<CutoutTasks>(bridge),
    warm: (workersByTask) => bridge.warm(workersByTask),
    release: (pathPrefix, wipe) => bridge.release(pathPrefix, wipe),
  };
}
