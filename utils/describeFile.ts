import { formatBytes } from './sizes';
import { counted } from './words';

interface Described {
  sizeBytes: number;
  pageCount?: number | null;
  widthPx?: number | null;
  heightPx?: number | null;
}

/** "1.2 MB · 3 pages", "84 KB · 600×600 px". */
export function describeFile({ sizeBytes, pageCount, widthPx, heightPx }: Described): string {
  const facts = [
    formatBytes(sizeBytes),
    pageCount && counted(pageCount, 'page'),
    widthPx && `${widthPx}×${heightPx} px`,
  ];
  return facts.filter(Boolean).join(' · ');
}
