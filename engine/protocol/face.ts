import type { Point } from '@/utils/geometry';

import type { ImageSource } from './image';

export interface FaceTasks {
  findFaces(request: ImageSource): { chin: Point; crown: Point }[];
}
