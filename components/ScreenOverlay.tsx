import type { ReactNode } from 'react';

import { Overlay } from './Overlay';
import { Screen, type ScreenLayoutProps } from './Screen';

/** A whole screen over the current one, for a viewer or a long list. Open for as long as it is rendered. */
export function ScreenOverlay({ onClose, ...screen }: ScreenLayoutProps & { onClose(): void }): ReactNode {
  return (
    <Overlay title={screen.title} onClose={onClose}>
      <Screen {...screen} scrolls={false} onBack={onClose} />
    </Overlay>
  );
}
