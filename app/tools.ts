import { imageToPdf } from '@/features/imageToPdf';
import type { Tool } from '@/features/job';
import { passportPhoto } from '@/features/passportPhoto';
import { pdfToJpg } from '@/features/pdfToJpg';
import { resizeImage } from '@/features/resizeImage';
import { resizePdf } from '@/features/resizePdf';

/** Every tool, in the order of Home's tiles. */
export const TOOLS: Tool[] = [imageToPdf, pdfToJpg, resizePdf, resizeImage, passportPhoto];
