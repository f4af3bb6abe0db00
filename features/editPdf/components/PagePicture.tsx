import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { Notice } from '@/components/Notice';
import type { KeptPage } from '@/engine/protocol/pdfEdit';
import type { PageGeometry } from '@/engine/protocol/pdfView';
import { useServices } from '@/hooks/useServices';
import { previewKey } from '@/services/previews';
import { WHOLE, type Rect } from '@/utils/geometry';
import { chained, ORIENTATION_OF_TURN, UPRIGHTING, type Matrix } from '@/utils/orientation';
import { boundsOf, cornersOf, mapRect, rectToRect } from '@/utils/pageSpace';

import { useEditor } from '../hooks/useEditor';
import { useLastLoaded } from '../hooks/useLastLoaded';
import { TurnedPicture } from './TurnedPicture';

const MAX_WHOLE_SIDE = 2400;

/** How a sheet is being looked at. */
export interface Lens {
  zoom: number;
  /** What is in view, in the sheet's own units. */
  seen: Rect;
}

interface Props {
  kept: KeptPage;
  geometry: PageGeometry;
  toSheet: Matrix;
  hiddenAnnotations: number[];
  label?: string;
  lens?: Lens;
}

/** `part` is in fractions of the sheet, and `sharpness` in pixels for each of the sheet's units. */
function Layer({ part, sharpness, ...props }: Props & { part: Rect; sharpness: number }): ReactNode {
  const { kept, geometry, toSheet, hiddenAnnotations, label } = props;
  const { previews } = useServices();
  const toPlace = rectToRect(WHOLE, mapRect(toSheet, geometry.box));
  const { w, h } = mapRect(toPlace, part);
  // The engine knows nothing of the user's turn. Three more of it make a full circle, and so undo it.
  const turning = UPRIGHTING[ORIENTATION_OF_TURN[kept.turn]];
  const region = mapRect(chained(turning, turning, turning), part);
  const maxSide = Math.ceil(Math.max(w, h) * sharpness);
  const request = { ...useEditor().pdf.source, page: kept.page, maxSide, region, hiddenAnnotations };
  const { value, error } = useLastLoaded(previewKey(request), async (signal) => {
    const { uri } = await previews.get(request, signal);
    return { uri, region, density: sharpness / PixelRatio.get() };
  });

  if (error && label) return <Notice tone="error">{`This page can’t be shown. ${error.message}`}</Notice>;
  const rect = value && mapRect(chained(turning, toPlace), value.region);
  return (
    rect && <TurnedPicture key={JSON.stringify(value.region)} {...value} rect={rect} turn={kept.turn} label={label} />
  );
}

/** The whole page at the size of its sheet and, where that isn't sharp enough, the part in view over it. */
export function PagePicture(props: Props): ReactNode {
  const { geometry, toSheet, hiddenAnnotations, lens } = props;
  const sheet = mapRect(toSheet, geometry.box);
  const sharpness = Math.min(PixelRatio.get(), MAX_WHOLE_SIDE / Math.max(sheet.w, sheet.h));
  const needed = PixelRatio.get() * (lens?.zoom ?? 0);
  const corners = cornersOf(mapRect(rectToRect(sheet, WHOLE), lens?.seen ?? sheet));
  const seen = boundsOf(corners.map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) })));
  return (
    <>
      <Layer {...props} part={WHOLE} sharpness={sharpness} />
      {needed > sharpness && Math.min(seen.w * sheet.w, seen.h * sheet.h) > 1 && (
        <Layer key={hiddenAnnotations.join()} {...props} label={undefined} part={seen} sharpness={needed} />
      )}
    </>
  );
}
