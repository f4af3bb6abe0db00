import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { FIXED } from '@/constants/theme';
import type { PicturePage, PlacedPicture } from '@/engine/protocol/pdfBuild';
import { usePreview } from '@/hooks/usePreview';
import { turnedSize } from '@/utils/geometry';

interface Drawing {
  /** Screen points for each point of the page. */
  scale: number;
  /** The longer side of each picture's preview. */
  pixels: number;
}

function PictureOnPaper({ picture, scale, pixels }: Drawing & { picture: PlacedPicture }): ReactNode {
  const { path, page, rotation, rect } = picture;
  const preview = usePreview({ path, page, maxSide: pixels });
  const size = { width: rect.w * scale, height: rect.h * scale };
  return (
    <View style={[styles.place, size, { left: rect.x * scale, top: rect.y * scale }, !preview.value && styles.blank]}>
      {preview.status === 'failed' && <ImageOff color={FIXED.ink} aria-label={preview.error.message} />}
      {preview.value && (
        <Picture
          uri={preview.value.uri}
          contentFit="fill"
          style={[turnedSize(size, rotation), { transform: [{ rotate: `${rotation}deg` }] }]}
        />
      )}
    </View>
  );
}

/** A page as it will print. */
export function Paper({ page, ...drawing }: Drawing & { page: PicturePage }): ReactNode {
  return (
    <View style={[styles.paper, { width: page.width * drawing.scale, height: page.height * drawing.scale }]}>
      {page.pictures.map((picture) => (
        <PictureOnPaper key={`${picture.path} ${picture.page}`} picture={picture} {...drawing} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: FIXED.white, boxShadow: `0 2px 6px -2px ${FIXED.scrim}` },
  place: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  blank: { backgroundColor: FIXED.checker },
});
