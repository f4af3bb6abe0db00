import type { Device } from '@/services/Device';

import { BrowserInkPad } from './BrowserInkPad';
import { openBrowserStorage } from './browserStorage';
import { convertHeic } from './convertHeic';
import { createDownloads } from './downloads';
import { EnginePdfPreview } from './EnginePdfPreview';
import { IframeEngineHost } from './IframeEngineHost';
import { onIncomingFiles } from './incomingFiles';

export async function openBrowserDevice(): Promise<Device> {
  const storage = await openBrowserStorage();
  return {
    storage,
    ...createDownloads(storage),
    EngineHost: IframeEngineHost,
    PdfPreview: EnginePdfPreview,
    InkPad: BrowserInkPad,
    locateEngineAsset: async (name) => `/engine/${name}.engine`,
    convertHeic: (path, output) => convertHeic(storage, path, output),
    openSettings: async () => alert('On a phone, this opens Pocketfold’s page in the system settings.'),
    onIncomingFiles,
  };
}
