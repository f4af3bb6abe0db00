import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Overlay } from '@/components/Overlay';

import { presenter } from '../fakes/Modal';

jest.useFakeTimers();

const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('an overlay that iOS refuses under a picker shows once the picker has gone, and then stays', async () => {
  presenter.busy = true;
  render(
    <Overlay title="Password" onClose={() => {}}>
      <Text>Asking</Text>
    </Overlay>,
  );
  await wait();
  expect(screen.queryByText('Asking')).toBeNull();

  presenter.busy = false;
  await wait();
  const shown = screen.getByText('Asking');
  await wait();
  expect(screen.getByText('Asking') === shown).toBe(true);
});
