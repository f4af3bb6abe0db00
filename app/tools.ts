import { bgRemove } from '@/features/bgRemove';
import { editPdf } from '@/features/editPdf';
import { imageToPdf } from '@/features/imageToPdf';
import type { Tool } from '@/features/job';
import { mergePdf } from '@/features/mergePdf';
import { ocr } from '@/features/ocr';
import { passportPhoto } from '@/features/passportPhoto';
import { pdfToJpg } from '@/features/pdfToJpg';
import { protectPdf } from '@/features/protectPdf';
import { resizeImage } from '@/features/resizeImage';
import { resizePdf } from '@/features/resizePdf';
import { scan } from '@/features/scan';
import { unlockPdf } from '@/features/unlockPdf';

/** Every tool, in the order of Home's tiles. */
export const TOOLS: Tool[] = [
  scan,
  imageToPdf,
  mergePdf,
  editPdf,
  pdfToJpg,
  ocr,
  resizePdf,
  protectPdf,
  unlockPdf,
  resizeImage,
  bgRemove,
  passportPhoto,
];
