import AsyncStorage from '@react-native-async-storage/async-storage';

import { startServices } from '@/services';

import { MemoryStorage } from './MemoryStorage';

export const PDF_BYTES = Buffer.from('%PDF-1.7'.padEnd(1000));
export const JPEG_BYTES = Buffer.from('\xff\xd8\xff'.padEnd(1000), 'latin1');
export const PDF_FACTS = { pageCount: 5, protection: 'none', signed: false, dynamicXfa: false };

const SIZE = { width: 400, height: 300 };
const preview = async () => ({ uri: 'data:image/jpeg;base64,AA==', ...SIZE });

function fakeDevice() {
  return {
    storage: new MemoryStorage(),
    EngineHost: () => null,
    PdfPreview: () => null,
    InkPad: () => null,
    convertHeic: jest.fn(),
    share: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    openWith: jest.fn(async () => {}),
    save: jest.fn(async (_, folderName) => folderName),
    openSettings: jest.fn(async () => {}),
    onIncomingFiles: jest.fn(() => () => {}),
  };
}

/** Engines that open anything. A test assigns the further tasks that it needs. */
function fakeEngines() {
  return {
    pdf: { inspectPdf: jest.fn(async () => PDF_FACTS), previewPdfPage: jest.fn(preview) },
    image: {
      inspectImage: jest.fn(async () => ({ format: 'jpeg', transparent: false, ...SIZE, pages: [SIZE] })),
      previewImage: jest.fn(preview),
    },
    ocr: {},
    backgroundRemover: {},
    warm: jest.fn(async () => {}),
    release: jest.fn(),
  };
}

/** The real services of a fresh install, on an in-memory device and fake engines. */
export async function fakeServices() {
  await AsyncStorage.clear();
  return startServices(fakeDevice(), fakeEngines());
}

export function restarted({ device, engines }) {
  return startServices(device, engines);
}

/** A fake task that writes its `output`. */
export function writingTask({ device }, result = {}, content = 'output') {
  return jest.fn(async ({ output }) => {
    await device.storage.write(output, content);
    return { path: output, ...result };
  });
}

/** A file as a picker hands it over. */
export function outsideFile({ device }, name, bytes = name.endsWith('.pdf') ? PDF_BYTES : JPEG_BYTES) {
  const uri = `cache://${Math.random()}`;
  device.storage.outside.set(uri, Buffer.from(bytes));
  return { name, uri };
}
