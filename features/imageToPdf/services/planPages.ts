import type { PicturePage } from '@/engine/protocol/pdfBuild';
import type { ImageInput } from '@/services/job/inputs';
import { turnedSize, type Rotation } from '@/utils/geometry';
import { layOutPages, type PageSetup } from '@/utils/pageLayout';

export interface ImageToPdfOptions extends PageSetup {
  /** By input id. */
  rotations: Record<string, Rotation | undefined>;
}

/** The one plan that both the preview and the PDF are drawn from. */
export function planPages(inputs: ImageInput[], options: ImageToPdfOptions): PicturePage[] {
  const pictures = inputs.flatMap(({ id, path, facts: { pages, jpeg } }) => {
    const rotation = options.rotations[id] ?? 0;
    return pages.map((size, index) => ({
      ...size,
      ...turnedSize(size, rotation),
      path,
      page: index + 1,
      rotation,
      jpeg,
    }));
  });
  return layOutPages(pictures, options);
}
