export const PASSPORT_DPI = 300;

export const PASSPORT_BACKGROUNDS = { white: '#FFFFFF', grey: '#E6E6E6' } as const;

export interface PassportPreset {
  countryCode: string;
  label: string;
  widthMm: number;
  heightMm: number;
  /** The side at which a square is really cut, where its millimetres are rounded. */
  sideInches?: number;
  /** From chin to crown. */
  headHeightMinMm: number;
  headHeightMaxMm: number;
  bgColor: string;
}

function preset(
  countryCode: string,
  label: string,
  [widthMm, heightMm]: [number, number],
  [headHeightMinMm, headHeightMaxMm]: [number, number],
  bgColor: string,
): PassportPreset {
  return { countryCode, label, widthMm, heightMm, headHeightMinMm, headHeightMaxMm, bgColor };
}

const { white, grey } = PASSPORT_BACKGROUNDS;

export const PASSPORT_PRESETS: readonly PassportPreset[] = [
  { ...preset('US', 'US', [51, 51], [25, 35], white), sideInches: 2 },
  preset('GB', 'UK', [35, 45], [29, 34], grey),
  preset('EU', 'Schengen', [35, 45], [32, 36], grey),
  preset('IN', 'India', [35, 45], [36, 38], white),
  preset('CA', 'Canada', [50, 70], [31, 36], white),
  preset('CN', 'China', [33, 48], [28, 33], white),
];
