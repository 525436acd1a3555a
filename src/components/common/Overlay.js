import { useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayContext } from '../../context/OverlayContext';
import { OverlayLayer } from './OverlayLayer';
import { OverlayModal } from './OverlayModal';

/**
 * Shows an OverlayModal in the nearest OverlayHost while the calling screen has the focus. Unlike
 * a native modal it is part of the app's own view, so the orientation lock and the capture
 * protection apply to it.
 */
export function Overlay(modalProps) {
  const { overlayIds, setOverlayIds } = useContext(OverlayContext);
  const overlayId = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isFocused, overlayId, setOverlayIds]);

  if (!isFocused) return null;

  return (
    <Portal>
      <OverlayLayer isCovered={overlayIds.slice(0, -1).includes(overlayId)}>
        <OverlayModal {...modalProps} />
      </OverlayLayer>
    </Portal>
  );
}
