import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { Shell } from '@/app/Shell';

import { outsideFile } from '../fakes/services';

/** The app at Home, with only these tools. */
export async function renderApp(services, tools = []) {
  render(<Shell services={services} tools={tools} />);
  await screen.findByText('Pocketfold');
}

export async function tap(name, role = 'button') {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(matches.at(-1)));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks device files. A name ending in .pdf is a PDF, and any other a JPEG. */
export async function pick(services, ...names) {
  getDocumentAsync.mockResolvedValueOnce({ assets: names.map((name) => outsideFile(services, name)) });
  await tap('Device files');
}
