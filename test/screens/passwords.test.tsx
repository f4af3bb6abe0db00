import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { protectPdf } from '@/features/protectPdf';
import { unlockPdf } from '@/features/unlockPdf';

import { fakeServices, writingTask } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

async function openWithPdf(tool) {
  const services = await fakeServices();
  services.engines.pdf[tool.id] = writingTask(services, { pageCount: 5 });
  await renderApp(services, [tool]);
  await tap(tool.title);
  await pick(services, 'lease.pdf');
  return services;
}

test('Protect runs only with a fit password typed twice, and stores it nowhere', async () => {
  const { engines } = await openWithPdf(protectPdf);
  await type('New password', 'abc');
  await type('Confirm password', ' abcd');
  await tap('Protect PDF');
  expect(await screen.findByText('Use 4 to 32 characters')).toBeVisible();
  expect(screen.getByText('Passwords don’t match')).toBeVisible();
  expect(engines.pdf.protectPdf).not.toHaveBeenCalled();

  await type('New password', ' abcd');
  expect(screen.queryByText('Passwords don’t match')).toBeNull();
  await tap('Protect PDF');
  await screen.findByText('Your file is ready');
  expect(engines.pdf.protectPdf.mock.calls[0][0].newPassword).toBe(' abcd');
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('abcd');
});

test('Unlock says when a PDF has nothing to remove', async () => {
  await openWithPdf(unlockPdf);
  expect(await screen.findByText('This PDF is not protected')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unlock PDF' })).toBeDisabled();
});
