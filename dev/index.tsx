import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import type { Device } from '@/services/Device';

import { openBrowserDevice } from './device';
import { JobsPage } from './JobsPage';
import { offerSamples } from './samples';

declare global {
  /** For tests and the console. */
  var device: Device;
}

const Root = location.search === '?jobs' ? JobsPage : App;

offerSamples(document.getElementById('samples')!);

void openBrowserDevice().then((opened) => {
  window.device = opened;
  registerRootComponent(() => <Root device={opened} />);
});
