import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { openPhoneDevice } from '@/device';

const device = openPhoneDevice();

registerRootComponent(() => <App device={device} />);
