import type { Point } from '@/utils/geometry';

import type { ImageSource } from './image';

export interface ScanTasks {
  findPageCorners(request: ImageSource): Point[] | null;
}
