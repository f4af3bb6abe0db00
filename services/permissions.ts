import { AppError } from '@/utils/errors';

export const PERMISSION_REASONS = {
  camera: {
    title: 'Camera access is off',
    reason: 'Pocketfold needs the camera to scan pages and take photos. They stay on this device.',
  },
  gallery: {
    title: 'Photo access is off',
    reason: 'Pocketfold needs access to your photos to open the ones you pick and to save images there.',
  },
  files: {
    title: 'File access is off',
    reason: 'Pocketfold needs access to your files to open the ones you pick and to save your results.',
  },
} as const;

export type Permission = keyof typeof PERMISSION_REASONS;

export class PermissionDenied extends AppError {
  constructor(readonly permission: Permission) {
    super('permissionDenied', PERMISSION_REASONS[permission].reason);
  }
}
