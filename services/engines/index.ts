import type { PdfTasks, PictureTasks } from '@/engine/protocol';
import type { CutoutTasks } from '@/engine/protocol/cutout';
import type { EncodedImage } from '@/engine/protocol/imageResize';
import type { OcrTasks } from '@/engine/protocol/ocr';

import type { Control } from './control';
import type { EngineBridge } from './EngineBridge';
import { resizeImage, type ResizeRequest } from './resizeImage';

/** Every call reports progress and can be cancelled. One that fails or is cancelled leaves no output. */
type Client<Tasks> = {
  [Name in keyof Tasks]: Tasks[Name] extends (request: infer Request) => infer Result
    ? (request: Request, control?: Control) => Promise<Result>
    : never;
};

/** Shared between the phone's own image library and the engine page. */
interface ManipulatorTasks {
  resizeImage(request: ResizeRequest): EncodedImage;
}

export type PdfEngine = Client<PdfTasks>;
export type ImageEngine = Client<PictureTasks & ManipulatorTasks>;
export type OcrEngine = Client<OcrTasks>;
export type BackgroundRemover = Client<CutoutTasks>;

export interface Engines extends Pick<EngineBridge, 'warm' | 'release'> {
  pdf: PdfEngine;
  image: ImageEngine;
  ocr: OcrEngine;
  backgroundRemover: BackgroundRemover;
}

/** Sends every task but those in `local` to the engine page. */
function clientOf<Tasks>(bridge: EngineBridge, local: Partial<Client<Tasks>> = {}): Client<Tasks> {
  return new Proxy(local as Client<Tasks>, {
    get: (_, task: string & keyof Tasks) =>
      local[task] ?? ((request: unknown, control?: Control) => bridge.run(task, request, control)),
  });
}

function createImageEngine(bridge: EngineBridge): ImageEngine {
  const { redrawImage, finishImage } = clientOf<PictureTasks>(bridge);
  const means = { storage: bridge.device.storage, redrawImage, finishImage };
  return clientOf<PictureTasks & ManipulatorTasks>(bridge, {
    resizeImage: (request, control) => resizeImage(means, request, control),
  });
}

export function createEngines(bridge: EngineBridge): Engines {
  return {
    pdf: clientOf<PdfTasks>(bridge),
    image: createImageEngine(bridge),
    ocr: clientOf<OcrTasks>(bridge),
    backgroundRemover: clientOf<CutoutTasks>(bridge),
    warm: (workersByTask) => bridge.warm(workersByTask),
    release: (pathPrefix, wipe) => bridge.release(pathPrefix, wipe),
  };
}
