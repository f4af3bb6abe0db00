import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { bgRemove } from '@/features/bgRemove';
import { failure } from '@/utils/errors';

import { fakeServices, writingTask } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

const SIZE = { width: 400, height: 300 };

async function openTool() {
  const services = await fakeServices();
  const remover = Object.assign(services.engines.backgroundRemover, {
    findSubject: jest.fn(async ({ copy, output }) => ({ path: copy, mask: output })),
    refineSubject: jest.fn(async ({ path, output }) => ({ path, mask: output })),
    previewCutout: jest.fn(async () => ({ uri: 'data:,', ...SIZE, bounds: { x: 0, y: 0, w: 1, h: 1 } })),
    writeCutout: writingTask(services, SIZE),
  });
  await renderApp(services, [bgRemove]);
  await tap('Background remove');
  return { services, remover };
}

test('changing the background, and saving, never run the model again', async () => {
  const { services, remover } = await openTool();
  await pick(services, 'shoe.jpg');
  await tap(/^White/, 'radio');
  await tap(/^Custom/, 'radio');
  await type('Color code', 'fc0');
  await tap('Product square', 'switch');
  await tap('Save');

  expect(await screen.findByText('Result')).toBeVisible();
  expect(remover.writeCutout.mock.calls[0][0]).toMatchObject({ background: '#FFCC00', squarePx: 1600 });
  expect(remover.findSubject).toHaveBeenCalledTimes(1);
  expect(remover.previewCutout).toHaveBeenCalledTimes(1);
});

test('a side out of range holds up saving only while Product square is on', async () => {
  const { services, remover } = await openTool();
  await pick(services, 'shoe.jpg');
  await tap('Product square', 'switch');
  await type('Side', '16000');
  await tap('Save');
  expect(await screen.findByText('Type a whole number from 100 to 4000')).toBeVisible();
  expect(remover.writeCutout).not.toHaveBeenCalled();

  await tap('Product square', 'switch');
  await tap('Save');
  expect(await screen.findByText('Result')).toBeVisible();
  expect(remover.writeCutout.mock.calls[0][0]).toMatchObject({ background: 'transparent', squarePx: null });
});

test('a photo with no subject says so, and offers another', async () => {
  const { services, remover } = await openTool();
  remover.findSubject.mockRejectedValueOnce(failure('noSubject'));
  await pick(services, 'wall.jpg');
  expect(await screen.findByText("Couldn't find a subject")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await tap('Change photo');
  expect(await screen.findByText('Gallery')).toBeVisible();
});

test.each(['findSubject', 'previewCutout'])('a photo can be tried again after the engine stops in %s', async (task) => {
  const { services, remover } = await openTool();
  remover[task].mockRejectedValueOnce(failure('engineStopped'));
  await pick(services, 'shoe.jpg');
  await tap('Try again');
  await tap('Touch up');
  expect(await screen.findByText('Brush size')).toBeVisible();
});

test('in a batch, a miss is left out and the others are saved', async () => {
  const { services, remover } = await openTool();
  remover.findSubject.mockRejectedValueOnce(failure('noSubject'));
  await pick(services, 'wall.jpg', 'a.jpg', 'b.jpg', 'c.jpg');
  await tap('b.jpg: cut out');
  await tap('Leave out');
  await tap('Save 2 photos');
  expect(await screen.findByText("Left out wall.jpg: Couldn't find a subject")).toBeVisible();
  expect(services.library.files.map((file) => file.mimeType)).toEqual(['png', 'png']);
  expect(remover.findSubject).toHaveBeenCalledTimes(4);
});

test('strokes can be undone and redone, and leaving with any asks first', async () => {
  const { services } = await openTool();
  const stroke = (state) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('brush'), [{ x: 40, y: 30 }, { state: State.ACTIVE }, { state }]),
    );
  await pick(services, 'shoe.jpg');
  await tap('Touch up');
  await stroke(State.CANCELLED);
  await stroke(State.END);
  await tap('Undo');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await tap('Redo');
  await tap('Back');
  await tap('Back');
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});
