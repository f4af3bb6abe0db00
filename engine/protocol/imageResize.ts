import type { ImageSource, WrittenImage } from './image';

export interface ImageResizeTasks {
  /** Trims to the ink and whitens the paper. */
  cleanSignature(request: ImageSource & { output: string }): WrittenImage;
}
