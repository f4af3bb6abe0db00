import type { InputKind } from '@/constants/fileTypes';
import type { ImageFacts } from '@/engine/protocol/image';
import type { PdfFacts, PdfSource } from '@/engine/protocol/pdfView';
import { isTemporary, type AppError } from '@/utils/errors';
import type { Rotation } from '@/utils/geometry';

import type { OutsideFile } from '../Device';

/** A file from outside, or one that the app stores. The job copies the latter, or moves it if it is `handedOver`. */
export type InputSource = OutsideFile | { name: string; path: string; handedOver?: boolean };

export interface InputFile {
  id: string;
  name: string;
  /** The job's own copy. Once the input is ready, this has its true extension and is never HEIC. */
  path: string;
  /** Of the file as it was picked. */
  sizeBytes: number;
}

export type ImageInput = InputFile & { status: 'ready'; kind: 'image'; facts: ImageFacts; wasHeic: boolean };
export type PdfInput = InputFile & { status: 'ready'; kind: 'pdf'; facts: PdfFacts; password: string | null };
export type ReadyInput<Kind extends InputKind = InputKind> = { image: ImageInput; pdf: PdfInput }[Kind];
/** A locked input becomes ready with its password; a refused one never does. */
export type BlockedInput = InputFile & { status: 'locked' | 'refused'; error: AppError };
export type JobInput = ReadyInput | BlockedInput | (InputFile & { status: 'opening' });

/** The options of a tool whose pictures the user can turn. */
export interface Rotations {
  /** By input id. */
  rotations: Record<string, Rotation | undefined>;
}

export function rotationOf({ id }: InputFile, { rotations }: Rotations): Rotation {
  return rotations[id] ?? 0;
}

export function isReady(input: JobInput): input is ReadyInput {
  return input.status === 'ready';
}

export function isBlocked(input: JobInput): input is BlockedInput {
  return 'error' in input;
}

/** An input has no size until the job's own copy is whole. */
export function isCopied(input: InputFile): boolean {
  return input.sizeBytes > 0;
}

export function mayOpenLater(input: JobInput): boolean {
  return isBlocked(input) && isTemporary(input.error);
}

export function isProtected(input: JobInput): boolean {
  return isReady(input) && input.kind === 'pdf' && input.facts.protection !== 'none';
}

export function pdfSource({ path, password }: PdfInput): PdfSource {
  return { path, password };
}
