import type { TextStyle } from 'react-native';

const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  /** Behind pages and photos, so that their white edges show. */
  well: '#E2E8F0',
  text: '#0F172A',
  muted: '#64748B',
  border: '#E2E8F0',
  outline: '#8492A6',
  brand: '#4F46E5',
  brandTint: '#EEF2FF',
  onBrand: '#FFFFFF',
  success: '#047857',
  successTint: '#ECFDF5',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  pdf: '#DC2626',
  pdfTint: '#FEE2E2',
  imageTint: '#EDE9FE',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  well: '#020617',
  text: '#F1F5F9',
  muted: '#94A3B8',
  border: '#334155',
  outline: '#6B7A90',
  brand: '#818CF8',
  brandTint: '#1E2350',
  onBrand: '#0F172A',
  success: '#34D399',
  successTint: '#0B2F2A',
  error: '#F87171',
  errorTint: '#3A1A22',
  warning: '#FBBF24',
  warningTint: '#33270F',
  pdf: '#F87171',
  pdfTint: '#432330',
  imageTint: '#312B5C',
};

export const PALETTES = { light, dark };

/** The same in light and dark: on gradients, on photos and on paper. */
export const FIXED = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#0F172A',
  indigo: '#4F46E5',
  indigoWash: 'rgba(79, 70, 229, 0.18)',
  success: '#10B981',
  error: '#EF4444',
  warning: '#F59E0B',
  glaze: 'rgba(255, 255, 255, 0.13)',
  scrim: 'rgba(2, 6, 23, 0.62)',
  checker: '#CBD5E1',
} as const;

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED', '#EC4899'] as const;

/** One hue for each kind of tool. White text keeps 4.5:1 on both ends. */
export const TOOL_HUES = {
  create: ['#4F46E5', '#7C3AED'],
  rework: ['#1D4ED8', '#0B76B7'],
  send: ['#047857', '#0E7F86'],
  photo: ['#A21CAF', '#DB2777'],
} as const;

export type ToolHue = keyof typeof TOOL_HUES;

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { control: 12, tile: 15, card: 16, panel: 18, sheet: 28 } as const;
export const TAB_INSET = 10;
export const TOUCH_TARGET = 44;
/** Content stops growing here on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TYPE = {
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
