import { discard, previewOf } from '@/engine/image/canvas';
import type { Task } from '@/engine/worker/task';

import { paintText } from './paintText';
import { loadMeasuringFont, outlineOf, typeset } from './typeset';

export const warm = loadMeasuringFont;

export const measureTextBlock: Task<'measureTextBlock'> = async (block, assets) => {
  const { fontSize, width, height } = await typeset(block, assets);
  return { fontSize, width, height };
};

export const previewTextBlock: Task<'previewTextBlock'> = async (block, assets) => {
  const layout = await typeset(block, assets);
  if (!layout.painted) return { outline: await outlineOf(layout, assets) };
  const surface = paintText(block, layout);
  const { uri } = await previewOf(surface, 'png');
  discard(surface);
  return { uri };
};
