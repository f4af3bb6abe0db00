import { INK, MARKER } from '@/constants/markColors';

const FORM_INK = { black: INK.black, blue: INK.blue };
const TWO_FINGERS = 'Two fingers move the page.';

/** What one finger can do on the page, with the colour that each starts in and the line that explains it. */
export const MARK_TOOLS = {
  text: { palette: INK, color: INK.black, hint: 'Tap where the text starts' },
  highlight: { palette: MARKER, color: MARKER.yellow, hint: `Drag over the words. ${TWO_FINGERS}` },
  ink: { palette: INK, color: INK.blue, hint: `Draw with one finger. ${TWO_FINGERS}` },
  rect: { palette: INK, color: INK.red, hint: `Drag out a rectangle. ${TWO_FINGERS}` },
  note: { palette: MARKER, color: MARKER.yellow, hint: 'Tap where the note goes' },
  tick: { palette: FORM_INK, color: INK.black, hint: 'Tap each box to check' },
  cross: { palette: FORM_INK, color: INK.black, hint: 'Tap each box to cross' },
  date: { palette: FORM_INK, color: INK.black, hint: 'Tap where the date starts' },
  signature: { palette: FORM_INK, color: INK.blue, hint: 'Tap where the signature goes' },
} satisfies Record<string, { palette: Record<string, string>; color: string; hint: string }>;

export type MarkTool = keyof typeof MARK_TOOLS;

/** In points, on a page of ordinary size. */
export const PEN_WIDTHS = [
  { label: 'Thin', width: 1 },
  { label: 'Medium', width: 2 },
  { label: 'Thick', width: 4 },
  { label: 'Very thick', width: 8 },
];

export const MARK_NAMES = {
  text: 'Text box',
  highlight: 'Highlight',
  ink: 'Freehand ink',
  rect: 'Rectangle',
  note: 'Note',
} as const;
