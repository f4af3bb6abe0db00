// The file system is expo-file-system's own in-memory mock, which jest-expo loads by itself.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('react-native-pdf', () => jest.requireActual('./NativePdf').NativePdf);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => jest.requireActual('./EngineWebView'));

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn() },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

// Android unpacks an asset into the cache, and iOS points into the app's bundle.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      async downloadAsync() {
        const { File, Paths } = jest.requireActual('expo-file-system');
        const file = new File(process.env.EXPO_OS === 'ios' ? Paths.bundle : Paths.cache, `asset-${Math.random()}`);
        file.write('asset');
        return { localUri: file.uri };
      },
    }),
  },
}));
