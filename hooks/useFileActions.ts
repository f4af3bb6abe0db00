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
  const { device } = useServices();
  const { exportFolderName } = useSettings();
  const { attempt, tell } = useFeedback();
  return {
    share: (files) => attempt(() => device.share(files)),
    openWith: (file) => attempt(() => device.openWith(file)),
    save: (files) =>
      attempt(async () => {
        const place = await device.save(files, exportFolderName);
        if (place) tell(`Saved ${files.length > 1 ? `${counted(files.length, 'file')} ` : ''}to ${place}`);
      }),
  };
}
