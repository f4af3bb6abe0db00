import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { InputKind } from '@/constants/fileTypes';
import type { OutsideFile } from '@/services/Device';
import { PermissionDenied, type Permission } from '@/services/permissions';

const MIME_TYPES: Record<InputKind, string[]> = {
  pdf: ['application/pdf'],
  image: ['image/*', 'image/heic', 'image/heif'],
};

// Android's photo picker throws when it is asked for more.
const MAX_PICKED = 100;

// Anything else makes the picker re-encode the photo.
const ORIGINAL_BYTES: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function explainRefusal(permission: Permission): (error: { code?: string }) => never {
  return (error) => {
    throw /PERMISSION/i.test(error.code ?? '') ? new PermissionDenied(permission) : error;
  };
}

function photosOf({ assets }: ImagePicker.ImagePickerResult): OutsideFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'Photo' }));
}

export async function pickFromGallery(limit: number): Promise<OutsideFile[]> {
  const options = {
    ...ORIGINAL_BYTES,
    allowsMultipleSelection: limit > 1,
    selectionLimit: Math.min(limit, MAX_PICKED),
    orderedSelection: true,
  };
  return photosOf(await ImagePicker.launchImageLibraryAsync(options).catch(explainRefusal('gallery')));
}

export async function takePhoto(): Promise<OutsideFile[]> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new PermissionDenied('camera');
  return photosOf(await ImagePicker.launchCameraAsync(ORIGINAL_BYTES).catch(explainRefusal('camera')));
}

export async function pickFromFiles(kinds: InputKind[], multiple: boolean): Promise<OutsideFile[]> {
  const type = kinds.flatMap((kind) => MIME_TYPES[kind]);
  // The job makes its own copy. Android would make this one on its main thread, and iOS would keep two.
  const options = { type, multiple, base64: false, copyToCacheDirectory: false };
  const { assets } = await getDocumentAsync(options).catch(explainRefusal('files'));
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size }));
}
