import type { Matte } from '@/engine/cutout/Matte';
import { createSurface, type Surface } from '@/engine/image/canvas';
import { surfaceOf } from '@/engine/pixels/surfaces';
import type { Portrait } from '@/engine/protocol/face';
import type { TaskContext } from '@/engine/worker/task';
import { AppError } from '@/utils/errors';
import type { Rect, Size } from '@/utils/geometry';
import { frameQuad } from '@/utils/quad';

import type { Face } from './faceMesh';
import { findFaces } from './findFaces';
import { coveredArea, measureHead, reachOf, traceEdge } from './measure';
import { outlinePerson, type Cover } from './outlinePerson';
import { fromPicture, type Pose } from './pose';
import type { Pyramid } from './Pyramid';

function onlyFace(faces: Face[]): Face {
  if (faces.length === 1) return faces[0];
  throw faces.length === 0
    ? new AppError('noFace', 'No face found. Use a well-lit photo of one person who looks straight at the camera.')
    : new AppError('manyFaces', 'More than one face found. Use a photo with no one else in it.');
}

/** The one person in a photo. They are only ever turned, scaled and cut out: never mirrored or retouched. */
export class Sitter {
  private constructor(
    readonly portrait: Portrait,
    readonly picture: Pyramid,
    private readonly eyes: Pose,
    private readonly matte: Matte,
  ) {}

  static async find(picture: Pyramid, context: TaskContext): Promise<Sitter> {
    context.progress(0.1, 'Finding the face');
    const { eyes, chin, middle } = onlyFace(await findFaces(picture, context));
    const chinY = fromPicture(eyes, chin).y;
    const outline = frameQuad(picture).map((corner) => fromPicture(eyes, corner));
    const reach = reachOf(chinY);
    const area = coveredArea(reach, outline);

    context.progress(0.5, 'Measuring the head');
    const { cover, matte } = await outlinePerson(picture, { eyes, chinY, area }, context);
    const inPhoto: Cover = (point) => (point.y < area.y ? 0 : cover(point));

    const head = measureHead(inPhoto, fromPicture(eyes, middle).x, chinY);
    const portrait = { ...head, chinY, reach, area, edge: traceEdge(cover, outline, chinY) };
    return new Sitter(portrait, picture, eyes, matte);
  }

  /** Transparent past the photo's edge and, with `cutOut`, around the person, unless there is a `background`. */
  draw(crop: Rect, size: Size, cutOut: boolean, background?: string): Surface {
    const { area } = this.portrait;
    const [across, down] = [crop.w / size.width, crop.h / size.height];
    // The matte ends with the area, so only the pixels whose centres lie in it are drawn.
    const left = Math.max(0, Math.round((area.x - crop.x) / across));
    const top = Math.max(0, Math.round((area.y - crop.y) / down));
    const width = Math.min(size.width, Math.round((area.x + area.w - crop.x) / across)) - left;
    const height = Math.min(size.height, Math.round((area.y + area.h - crop.y) / down)) - top;
    const [x, y, w, h] = [crop.x + left * across, crop.y + top * down, width * across, height * down];

    const pixels = this.picture.part(this.eyes, { x, y, w, h }, { width, height });
    if (cutOut) {
      this.matte.cut(pixels, { x: (x - area.x) / area.w, y: (y - area.y) / area.h, w: w / area.w, h: h / area.h });
    }
    const surface = createSurface(size, background);
    surface.drawImage(surfaceOf(pixels, [pixels]).canvas, left, top);
    return surface;
  }
}
