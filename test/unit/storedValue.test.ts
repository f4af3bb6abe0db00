import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeServices, restarted } from '../fakes/services';

test.each([
  [1, 90],
  [2, 80],
])('when the first %d of two quick saves fail, what shows is what is stored', async (failures, quality) => {
  const services = await fakeServices();
  const { settings } = services;
  for (let count = 0; count < failures; count++) AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await Promise.allSettled(
    [85, 90].map((next) => settings.save({ ...settings.store.getState(), defaultJpgQuality: next })),
  );

  expect(settings.store.getState().defaultJpgQuality).toBe(quality);
  expect((await restarted(services)).settings.store.getState().defaultJpgQuality).toBe(quality);
});
