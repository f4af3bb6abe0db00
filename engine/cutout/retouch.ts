import { createSurface, discard, pixelsOf } from '@/engine/image/canvas';
import type { Strip, StripBounds } from '@/engine/image/strips';
import type { BrushStroke } from '@/engine/protocol/cutout';
import { brushPath } from '@/utils/brushPath';
import type { Rect } from '@/utils/geometry';

// WebKit's canvas can't blur, so a stroke's soft rim is made of ever narrower, ever more opaque passes.
const RIM_PASSES = 4;
const RIM_SHARE = 0.16;

/** White where the last stroke restores, black where it erases, and transparent where there is none. */
function paintOf(strip: StripBounds, strokes: BrushStroke[], photo: Rect): Uint8ClampedArray {
  const surface = createSurface(strip);
  surface.translate(0, -strip.top);
  surface.lineCap = surface.lineJoin = 'round';
  for (const { mode, thickness, points } of strokes) {
    const path = new Path2D(brushPath(points, photo));
    surface.strokeStyle = mode === 'restore' ? 'white' : 'black';
    for (let left = RIM_PASSES; left > 0; left--) {
      surface.globalAlpha = 1 / left;
      surface.lineWidth = thickness * photo.w * (1 + RIM_SHARE * (left / RIM_PASSES - 0.5));
      surface.stroke(path);
    }
  }
  const { data } = pixelsOf(surface);
  discard(surface);
  return data;
}

/** Applies the user's strokes to a strip that has been cut. `original` is that strip before the cut. */
export function retouch(strip: Strip, original: Uint8ClampedArray, strokes: BrushStroke[], photo: Rect): void {
  const { data } = strip;
  const paint = paintOf(strip, strokes, photo);
  for (let at = 0; at < data.length; at += 4) {
    const painted = paint[at + 3] / 255;
    if (painted === 0) continue;
    const kept = (1 - painted) * data[at + 3];
    const restored = painted * (paint[at] / 255) * original[at + 3];
    data[at + 3] = kept + restored;
    for (let channel = at; channel < at + 3; channel++) {
      data[channel] = data[at + 3] && (kept * data[channel] + restored * original[channel]) / (kept + restored);
    }
  }
}
