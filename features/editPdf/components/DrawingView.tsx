import { partition } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, type ViewStyle } from 'react-native';
import Svg, { G, Image, Path } from 'react-native-svg';

import { useServices } from '@/hooks/useServices';
import type { Rotation } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { pointsText, type Drawing, type Shape, type TextBlock } from '@/utils/marks/drawing';
import { markDrawing } from '@/utils/marks/markDrawing';
import { chained, type Matrix } from '@/utils/orientation';
import { grown, mapRect, uprightToPage } from '@/utils/pageSpace';

import { useLastLoaded } from '../hooks/useLastLoaded';
import { Placed } from './Placed';

// A phone keeps a bitmap of each drawing, so a large one stops short of the deepest zoom.
const MAX_PIXELS = 2_500_000;
const MAX_SIDE = 4096;

export interface OnSheet {
  toSheet: Matrix;
  zoom: number;
}

export function ShapeView({ path, color, lineWidth, opacity }: Shape): ReactNode {
  const d = path.map(([command, ...points]) => command + pointsText(points)).join('');
  const pen = { fill: 'none', stroke: color, strokeWidth: lineWidth };
  const paint = lineWidth === undefined ? { fill: color, fillOpacity: opacity } : pen;
  return <Path d={d} {...paint} strokeLinecap="round" strokeLinejoin="round" />;
}

/** Set by the engine that saves it, so it wraps here as it will in the file. */
function TextView({ block }: { block: TextBlock }): ReactNode {
  const { engines } = useServices();
  const { value } = useLastLoaded(JSON.stringify(block), async (signal) => ({
    ...block,
    ...(await engines.pdf.previewTextBlock(block, { signal })),
  }));
  if (!value) return null;
  if ('outline' in value) return <Path d={value.outline} fill={block.color} />;
  return <Image href={{ uri: value.uri }} width={value.width} height={value.height} preserveAspectRatio="none" />;
}

export function DrawingView({ drawing, toSheet, zoom }: OnSheet & { drawing: Drawing }): ReactNode {
  const rect = grown(mapRect(toSheet, drawing.rect), 1);
  const sharpest = Math.min(Math.sqrt(MAX_PIXELS / (rect.w * rect.h)), MAX_SIDE / Math.max(rect.w, rect.h));
  const density = Math.min(Math.ceil(zoom), sharpest / PixelRatio.get());
  const toCanvas = chained(toSheet, [1, 0, 0, 1, -rect.x, -rect.y], [density, 0, 0, density, 0, 0]);
  const [multiplying, covering] = partition(drawing.shapes, ({ multiplies }) => Boolean(multiplies));

  const layer = (shapes: Shape[], text: TextBlock | undefined, style?: ViewStyle): ReactNode => (
    <Placed aria-hidden rect={rect} density={density} style={[styles.layer, style]}>
      <Svg width={Math.ceil(rect.w * density)} height={Math.ceil(rect.h * density)}>
        <G transform={`matrix(${toCanvas.join(' ')})`}>
          {shapes.map((shape, index) => (
            <ShapeView key={index} {...shape} />
          ))}
          {text && (
            <G transform={`matrix(${uprightToPage(drawing.rect, drawing.rotation).join(' ')})`}>
              <TextView block={text} />
            </G>
          )}
        </G>
      </Svg>
    </Placed>
  );
  return (
    <>
      {multiplying.length > 0 && layer(multiplying, undefined, styles.multiplying)}
      {layer(covering, drawing.text)}
    </>
  );
}

type MarkProps = OnSheet & { mark: Annotation; pageRotation: Rotation };

/** Only the mark under the finger is drawn again as it moves. A note stays upright, as it does in readers. */
export const MarkView = memo(function MarkView({ mark, pageRotation, ...onSheet }: MarkProps): ReactNode {
  const rotation = mark.type === 'note' ? pageRotation : mark.rotation;
  return <DrawingView drawing={markDrawing({ ...mark, rotation })} {...onSheet} />;
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  multiplying: { mixBlendMode: 'multiply' },
});
