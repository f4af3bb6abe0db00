export const OUTPUT_TYPES = ['pdf', 'jpeg', 'png', 'txt'] as const;

export type OutputType = (typeof OUTPUT_TYPES)[number];
export type InputKind = 'pdf' | 'image';
export type FileKind = InputKind | 'text';

export const FILE_TYPES: Record<OutputType, { kind: FileKind; extension: string; mime: string; uti: string }> = {
  pdf: { kind: 'pdf', extension: 'pdf', mime: 'application/pdf', uti: 'com.adobe.pdf' },
  jpeg: { kind: 'image', extension: 'jpg', mime: 'image/jpeg', uti: 'public.jpeg' },
  png: { kind: 'image', extension: 'png', mime: 'image/png', uti: 'public.png' },
  txt: { kind: 'text', extension: 'txt', mime: 'text/plain', uti: 'public.utf8-plain-text' },
};
