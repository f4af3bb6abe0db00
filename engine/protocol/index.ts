import type { CutoutTasks } from './cutout';
import type { FaceTasks } from './face';
import type { ImageTasks } from './image';
import type { ImageResizeTasks } from './imageResize';
import type { OcrTasks } from './ocr';
import type { PdfBuildTasks } from './pdfBuild';
import type { PdfEditTasks } from './pdfEdit';
import type { PdfRewriteTasks } from './pdfRewrite';
import type { PdfShrinkTasks } from './pdfShrink';
import type { PdfViewTasks } from './pdfView';
import type { ScanTasks } from './scan';

export type PdfTasks = PdfViewTasks & PdfBuildTasks & PdfRewriteTasks & PdfShrinkTasks & PdfEditTasks;
export type PictureTasks = ImageTasks & ImageResizeTasks & ScanTasks & FaceTasks;

/** Every task that the app can ask for, as `name(request): result`. Both sides are plain JSON. */
export type Tasks = PdfTasks & PictureTasks & OcrTasks & CutoutTasks;
export type TaskName = keyof Tasks;
export type RequestOf<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type ResultOf<Name extends TaskName> = ReturnType<Tasks[Name]>;
