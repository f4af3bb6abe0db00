import { addOutputs } from '../fakes/sampleTool';
import { fakeServices } from '../fakes/services';

test('a deleted file leaves no preview in memory, and the engine lets go of it', async () => {
  const services = await fakeServices();
  const { previews, library, engines } = services;
  const [file] = await addOutputs(services, 'jpeg');
  const show = () => previews.get({ path: file.path, maxSide: 100 });
  await show();
  await show();

  await library.remove([file]);
  await show();

  expect(engines.image.previewImage).toHaveBeenCalledTimes(2);
  expect(engines.release).toHaveBeenCalledWith('files', false);
});
