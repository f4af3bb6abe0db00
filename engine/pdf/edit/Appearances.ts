import type { PDFDocument, PDFFont, PDFRef } from 'pdf-lib';

import { embedTextFont } from '@/engine/fonts/embedTextFont';
import { discard } from '@/engine/image/canvas';
import type { Assets } from '@/engine/worker/task';
import { numbersText, pointsText, type Drawing, type Shape, type TextBlock } from '@/utils/marks/drawing';
import { uprightToPage } from '@/utils/pageSpace';

import { componentsOf } from './pdfValues';
import { paintText } from './text/paintText';
import { typeset } from './text/typeset';

const PATH_OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };

interface Content {
  operators: string;
  resources: Record<string, Record<string, PDFRef>>;
}

function shapeOperators({ path, color, lineWidth }: Shape): string {
  const rgb = numbersText(componentsOf(color));
  const steps = path.map(([command, ...points]) => `${pointsText(points)} ${PATH_OPERATORS[command]}`).join('\n');
  return lineWidth === undefined
    ? `${rgb} rg ${steps} f`
    : `${rgb} RG ${numbersText([lineWidth])} w 1 J 1 j ${steps} S`;
}

/** Turns drawings into one document's appearance streams, which share one subset of the font. */
export class Appearances {
  private font: PDFFont | undefined;

  constructor(
    private readonly document: PDFDocument,
    private readonly assets: Assets,
  ) {}

  /** The stream for an annotation whose /Rect is the drawing's. */
  async add({ rect, rotation, shapes, text }: Drawing): Promise<PDFRef> {
    const { context } = this.document;
    const states: Record<string, { ca: number; CA: number; BM: string }> = {};
    const operators = shapes.map((shape, index) => {
      const { opacity, multiplies } = shape;
      if (opacity) states[`S${index}`] = { ca: opacity, CA: opacity, BM: multiplies ? 'Multiply' : 'Normal' };
      const state = opacity ? `/S${index} gs ` : '';
      return `q 1 0 0 1 ${numbersText([-rect.x, -rect.y])} cm ${state}${shapeOperators(shape)} Q`;
    });

    const content = text && (await this.textContent(text));
    const upright = uprightToPage({ ...rect, x: 0, y: 0 }, rotation);
    // A form filler replaces what is marked /Tx, and keeps the rest.
    if (content) operators.push(`/Tx BMC q ${numbersText(upright)} cm ${content.operators} Q EMC`);

    const Resources = { ...content?.resources, ExtGState: states };
    const form = { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, rect.w, rect.h], Resources };
    return context.register(context.flateStream(operators.join('\n'), form));
  }

  /** In the block's own coordinates, where y runs down. */
  private async textContent(block: TextBlock): Promise<Content> {
    const layout = await typeset(block, this.assets);
    if (layout.painted) {
      const surface = paintText(block, layout);
      const picture = await this.document.embedPng(await (await surface.canvas.convertToBlob()).arrayBuffer());
      discard(surface);
      await picture.embed();
      const place = numbersText([block.width, 0, 0, -block.height, 0, block.height]);
      return { operators: `${place} cm /Text Do`, resources: { XObject: { Text: picture.ref } } };
    }

    const font = (this.font ??= await embedTextFont(this.document, this.assets));
    const style = `/Text ${numbersText([layout.fontSize])} Tf ${numbersText(componentsOf(block.color))} rg`;
    const runs = layout.runs.map((run) => `1 0 0 -1 ${pointsText([run])} Tm ${font.encodeText(run.text)} Tj`);
    return { operators: `BT ${style}\n${runs.join('\n')} ET`, resources: { Font: { Text: font.ref } } };
  }
}
