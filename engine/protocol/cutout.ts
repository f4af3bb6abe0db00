import type { ImageSource } from './image';

export interface CutoutTasks {
  /** Writes the subject's mask. Fails with `noSubject`. */
  findSubject(request: ImageSource & { output: string }): { path: string };
}
