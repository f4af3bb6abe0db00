import { PASSPORT_DPI } from '@/constants/passportPresets';
import { stage } from '@/services/engines/control';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { qualityLadder } from '@/utils/imageSizeSearch';
import { byteBoundsOf } from '@/utils/kbRange';
import { photoCount, photoSheet, type PhotoSheet } from '@/utils/photoSheet';
import { refuseProblems } from '@/utils/problems';
import { formatBytes } from '@/utils/sizes';
import { counted } from '@/utils/words';

import { headReading, retakeAdvice } from './advice';
import { compose } from './composition';
import { headMm } from './framing';
import { kbRangeOf, problemsOf, type PassportOptions } from './options';

/** Above the usual default, because authorities refuse a photo whose compression shows. */
const QUALITY = 95;

function printNote(sheet: PhotoSheet): string {
  const photos = counted(photoCount(sheet), 'photo');
  return `Print it at 100% on 4×6 inch (10×15 cm) paper, with “fit to page” off. Then cut along the lines for ${photos}.`;
}

export async function makePhoto(context: RunContext<PassportOptions, 'image'>): Promise<ToolOutcome> {
  const { inputs, options, engines, scratchPath, control } = context;
  refuseProblems(problemsOf(options));
  const [{ id, path }] = inputs;

  const portrait = await engines.image.measurePortrait({ path }, stage(control, 0, 0.6));
  const composition = compose(id, portrait, options);
  const { format, framing, color, cutOut } = composition;
  const sheet = options.layout === 'sheet' ? photoSheet(format.size) : undefined;
  const source = await engines.image.drawPortrait(
    { path, crop: framing.crop, size: format.size, cutOut, background: color, sheet, output: scratchPath('png') },
    stage(control, 0.6, 0.8, 'Making the photo'),
  );

  const bounds = byteBoundsOf(kbRangeOf(options));
  const ladder = qualityLadder(QUALITY);
  const photo = await engines.image.resizeImage(
    { source, ...bounds, ladder, format: 'jpeg', dpi: PASSPORT_DPI, output: scratchPath('jpeg') },
    stage(control, 0.8, 1),
  );

  const head = headReading(composition);
  const fellShort = photo.sizeBytes > (bounds.maxBytes ?? Infinity);
  return {
    outputs: [{ path: photo.path, mimeType: 'jpeg', widthPx: photo.width, heightPx: photo.height }],
    ...(fellShort && { fellShort, message: `Smallest size reached: ${formatBytes(photo.sizeBytes)}` }),
    notes: [...(sheet ? [printNote(sheet)] : []), ...(head.inRange ? [] : [head.text]), ...retakeAdvice(composition)],
    details: { headMm: headMm(framing, format) },
  };
}
