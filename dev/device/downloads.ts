import { zipSync } from 'fflate/browser';

import { FILE_TYPES } from '@/constants/fileTypes';
import type { Device, NamedFile, Storage } from '@/services/Device';

function download(name: string, content: Blob): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(content), download: name }).click();
}

/** Files leave the preview as downloads. Several go as one ZIP, because browsers drop a burst of them. */
export function createDownloads(storage: Storage): Pick<Device, 'share' | 'shareText' | 'openWith' | 'save'> {
  const bytesOf = async ({ path }: NamedFile): Promise<Uint8Array> => storage.read(path, 0, await storage.size(path));
  const blobOf = async (file: NamedFile): Promise<Blob> =>
    new Blob([(await bytesOf(file)) as BlobPart], { type: FILE_TYPES[file.mimeType].mime });

  async function downloadAll(files: NamedFile[], folderName = 'Pocketfold'): Promise<void> {
    if (files.length === 1) return download(files[0].name, await blobOf(files[0]));
    const contents = await Promise.all(files.map(async (file) => [file.name, await bytesOf(file)]));
    download(`${folderName}.zip`, new Blob([zipSync(Object.fromEntries(contents), { level: 0 })]));
  }

  return {
    share: (files) => downloadAll(files),
    shareText: async (text) => download('text.txt', new Blob([text], { type: FILE_TYPES.txt.mime })),
    openWith: async (file) => void window.open(URL.createObjectURL(await blobOf(file))),
    save: (files, folderName) => downloadAll(files, folderName).then(() => 'Downloads'),
  };
}
