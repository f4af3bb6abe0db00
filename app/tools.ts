import { imageToPdf } from '@/features/imageToPdf';
import type { Tool } from '@/features/job';

/** Every tool, in the order of Home's tiles. */
export const TOOLS: Tool[] = [imageToPdf];
