export const LEVELS = {
  low: { label: 'Low', gist: 'Sharpest', quality: 85, dpi: 200 },
  medium: { label: 'Medium', gist: 'Balanced', quality: 70, dpi: 150 },
  high: { label: 'High', gist: 'Smallest file', quality: 50, dpi: 100 },
};

export type Level = keyof typeof LEVELS;

export interface ResizePdfOptions {
  method: 'level' | 'fit';
  level: Level;
  /** When set, this counts in place of the level. */
  targetKb: number | null;
}
