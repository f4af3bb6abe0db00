import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickFromFiles, pickFromGallery } from '@/features/job/services/pickers';

test.each([
  [200, 100],
  [7, 7],
])('with room for %d photos, the gallery is asked for %d', async (room, selectionLimit) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: null });

  await pickFromGallery(room);

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit });
});

test('the document picker makes no copy of its own', async () => {
  getDocumentAsync.mockResolvedValue({ assets: null });

  await pickFromFiles(['pdf'], true);

  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({ copyToCacheDirectory: false });
});
