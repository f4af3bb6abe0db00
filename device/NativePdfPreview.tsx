import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import { EmptyState } from '@/components/EmptyState';
import { MESSAGES } from '@/constants/messages';
import { useTheme } from '@/hooks/useTheme';
import type { PdfPreviewProps } from '@/services/Device';

import { storage } from './storage';

const FIT_WIDTH = 0;

/** The system's own PDF view: it pinches, and a double tap zooms too. Without `onPressLink`, links do nothing. */
export function NativePdfPreview({ path, password, jumpTo, onPageChange }: PdfPreviewProps): ReactNode {
  const theme = useTheme();
  const view = useRef<ComponentRef<typeof Pdf>>(null);
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');

  useEffect(() => {
    if (state === 'shown') view.current?.setPage(jumpTo.page);
  }, [state, jumpTo]);

  if (state === 'failed')
    return (
      <EmptyState icon={FileX} tone="error" title={MESSAGES.unreadable} line="Open with may show it in another app." />
    );
  return (
    <Pdf
      ref={view}
      source={{ uri: storage.uri(path) }}
      password={password ?? undefined}
      fitPolicy={FIT_WIDTH}
      maxScale={8}
      onLoadComplete={() => setState('shown')}
      onError={() => setState('failed')}
      onPageChanged={(page) => onPageChange(page)}
      style={{ flex: 1, backgroundColor: theme.well }}
    />
  );
}
