import { imageToPdf } from '@/features/imageToPdf';
import type { Tool } from '@/features/job';
import { pdfToJpg } from '@/features/pdfToJpg';
import { resizePdf } from '@/features/resizePdf';

/** Every tool, in the order of Home's tiles. */
export const TOOLS: Tool[] = [imageToPdf, pdfToJpg, resizePdf];
