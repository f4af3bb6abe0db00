export const INK = { black: '#111111', blue: '#1D4ED8', red: '#DC2626', green: '#15803D', white: '#FFFFFF' } as const;

export const MARKER = {
  yellow: '#FFE100',
  green: '#4ADE80',
  blue: '#38BDF8',
  pink: '#F472B6',
  orange: '#FB923C',
} as const;

export const NOTE_OUTLINE = '#334155';
