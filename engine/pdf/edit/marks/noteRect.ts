import type { Rect, Rotation } from '@/utils/geometry';
import { mapPoint, mapRect, shownSize, uprightToPage } from '@/utils/pageSpace';

// Readers never turn a note with its page: it hangs upright from the top left corner of its /Rect.

/** The /Rect with which a note covers this area of a page at this rotation. */
export function storedNoteRect(area: Rect, rotation: Rotation): Rect {
  const corner = mapPoint(uprightToPage(area, rotation), { x: 0, y: 0 });
  const { width, height } = shownSize(area, rotation);
  return { x: corner.x, y: corner.y - height, w: width, h: height };
}

export function areaOfNote({ x, y, w, h }: Rect, rotation: Rotation): Rect {
  return mapRect(uprightToPage({ x, y: y + h, w: 0, h: 0 }, rotation), { x: 0, y: 0, w, h });
}
