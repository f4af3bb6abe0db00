import type { PicturePage } from '@/engine/protocol/pdfBuild';
import { rotationOf, type ImageInput, type Rotations } from '@/services/job/inputs';
import { turnedSize } from '@/utils/geometry';
import { layOutPages, type PageSetup } from '@/utils/pageLayout';

export type ImageToPdfOptions = PageSetup & Rotations;

/** The one plan that both the preview and the PDF are drawn from. */
export function planPages(inputs: ImageInput[], options: ImageToPdfOptions): PicturePage[] {
  const pictures = inputs.flatMap((input) => {
    const { pages, jpeg } = input.facts;
    const rotation = rotationOf(input, options);
    return pages.map((size, index) => ({
      ...size,
      ...turnedSize(size, rotation),
      path: input.path,
      page: index + 1,
      rotation,
      jpeg,
    }));
  });
  return layOutPages(pictures, options);
}
