import { Linking } from 'react-native';

import type { Device } from '@/services/Device';

import { convertHeic } from './convertHeic';
import { locateEngineAsset, removeOtherEngineBuilds } from './engineFiles';
import { onIncomingFiles } from './incomingFiles';
import { NativePdfPreview } from './NativePdfPreview';
import { clearDropFolders, keepOutOfBackups } from './places';
import { save } from './save';
import { openWith, share, shareText } from './share';
import { SignatureInkPad } from './SignatureInkPad';
import { storage } from './storage';
import { WebViewEngineHost } from './WebViewEngineHost';

export function openPhoneDevice(): Device {
  // Each is tried again at the next start, so none may hold this one up.
  void Promise.allSettled([keepOutOfBackups(), clearDropFolders(), removeOtherEngineBuilds()]);
  return {
    storage,
    EngineHost: WebViewEngineHost,
    PdfPreview: NativePdfPreview,
    InkPad: SignatureInkPad,
    locateEngineAsset,
    convertHeic,
    share,
    shareText,
    openWith,
    save,
    openSettings: () => Linking.openSettings(),
    onIncomingFiles,
  };
}
