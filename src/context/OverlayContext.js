import { createContext } from 'react';

/** Gives an Overlay `{ overlayIds, setOverlayIds }`: its host's open overlays, the top one last. */
export const OverlayContext = createContext(null);
