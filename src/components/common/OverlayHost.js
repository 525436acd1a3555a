import { useState } from 'react';
import { Portal } from 'react-native-paper';

import { OverlayContext } from '../../context/OverlayContext';
import { OverlayLayer } from './OverlayLayer';

/** Draws the dialogs and sheets of `children` above them. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);

  return (
    <OverlayContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <OverlayLayer isCovered={overlayIds.length > 0}>{children}</OverlayLayer>
      </Portal.Host>
    </OverlayContext>
  );
}
