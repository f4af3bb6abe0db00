import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkerboard } from '@/components/Checkerboard';
import { Picture } from '@/components/Picture';
import { ZoomView } from '@/components/ZoomView';
import { useServices } from '@/hooks/useServices';
import type { OutputFile } from '@/services/library/outputFile';
import { fitInside } from '@/utils/geometry';

// A phone decodes a picture at its layout size, so it is laid out larger and scaled back to stay sharp when zoomed.
const OVERSIZE = 3;

export function ImageContent({ file }: { file: OutputFile }): ReactNode {
  const { storage } = useServices().device;
  return (
    <ZoomView>
      {(view) => {
        const { x, y, w, h } = fitInside(
          { width: file.widthPx ?? view.width, height: file.heightPx ?? view.height },
          view,
        );
        return (
          <View style={{ left: x, top: y, width: w, height: h }}>
            {file.mimeType === 'png' && <Checkerboard />}
            <Picture
              uri={storage.uri(file.path)}
              label={file.name}
              style={[styles.picture, { width: w * OVERSIZE, height: h * OVERSIZE }]}
            />
          </View>
        );
      }}
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', transformOrigin: 'top left', transform: [{ scale: 1 / OVERSIZE }] },
});
