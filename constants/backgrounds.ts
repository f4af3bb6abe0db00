export const TRANSPARENT = 'transparent';

/** Offered behind a cut-out, beside any colour that is typed. */
export const BACKGROUND_COLORS = [
  { label: 'Sky blue', value: '#BFDBFE' },
  { label: 'Mint', value: '#BBF7D0' },
  { label: 'Cream', value: '#FDF3DC' },
  { label: 'Pink', value: '#FBCFE8' },
  { label: 'Light grey', value: '#E5E7EB' },
  { label: 'Blue', value: '#2563EB' },
  { label: 'Green', value: '#16A34A' },
  { label: 'Yellow', value: '#FACC15' },
  { label: 'Red', value: '#DC2626' },
  { label: 'Black', value: '#000000' },
] as const;
