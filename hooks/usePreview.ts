import type { Preview } from '@/engine/protocol/image';
import { previewKey, type PreviewRequest } from '@/services/previews';

import { useLoaded, type Loaded } from './useLoaded';
import { useServices } from './useServices';

export function usePreview(request: PreviewRequest | null): Loaded<Preview> {
  const { previews } = useServices();
  return useLoaded(request && previewKey(request), (signal) => previews.get(request!, signal));
}
