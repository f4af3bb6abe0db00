import { useRef } from 'react';

import type { NamedFile } from '@/services/Device';
import { counted } from '@/utils/words';

import { useFeedback } from './useFeedback';
import { useServices, useSettings } from './useServices';

interface FileActions {
  share(files: NamedFile[]): Promise<void>;
  save(files: NamedFile[]): Promise<void>;
  openWith(file: NamedFile): Promise<void>;
}

/** The ways in which files leave the app. */
export function useFileActions(): FileActions {
  const { device, library } = useServices();
  const { exportFolderName } = useSettings();
  const { attempt, tell } = useFeedback();
  const saving = useRef(false);
  return {
    share: (files) => attempt(() => device.share(files)),
    openWith: (file) => attempt(() => device.openWith(file)),
    save: (files) =>
      attempt(async () => {
        // Many files take a while, and a second tap would save each of them twice.
        if (saving.current) return tell('Still saving');
        saving.current = true;
        const saved = library.keepFilesDuring(device.save(files, exportFolderName));
        const place = await saved.finally(() => (saving.current = false));
        if (place) tell(`Saved ${files.length > 1 ? `${counted(files.length, 'file')} ` : ''}to ${place}`);
      }),
  };
}
