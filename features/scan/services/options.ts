import { getLocales } from 'expo-localization';

import type { OcrLanguage } from '@/constants/ocrLanguages';
import type { ScanFilter, ScanPage } from '@/engine/protocol/scan';
import type { InputFile } from '@/services/job/inputs';
import { defaultOcrLanguage } from '@/services/ocr';

import { paperOfRegion, type Paper } from './layout';

export type PageEdits = Partial<Omit<ScanPage, 'path'>>;

export interface ScanOptions {
  /** For every page that has none of its own. */
  filter: ScanFilter;
  /** By input. A page without `corners` hasn't been searched yet. */
  edits: Record<string, PageEdits | undefined>;
  saveAs: 'pdf' | 'images';
  paper: Paper;
  searchable: boolean;
  language: OcrLanguage;
  idCard: boolean;
  autoCapture: boolean;
}

export function defaultScanOptions(): ScanOptions {
  return {
    filter: 'original',
    edits: {},
    saveAs: 'pdf',
    paper: paperOfRegion(getLocales()[0].regionCode),
    searchable: false,
    language: defaultOcrLanguage(),
    idCard: false,
    autoCapture: false,
  };
}

export function pageOf({ id, path }: InputFile, { filter, edits }: ScanOptions): ScanPage {
  return { path, corners: null, filter, rotation: 0, ...edits[id] };
}

export function isSearched({ id }: InputFile, { edits }: ScanOptions): boolean {
  return edits[id]?.corners !== undefined;
}
