import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** While `isShowMode`, the screen may rotate, stays awake and is bright. Otherwise it is portrait. */
export function useShowModeDisplay(isShowMode) {
  const { appState, screenController } = useServices();

  useEffect(() => {
    screenController.setOrientation(isShowMode ? 'any' : 'portrait');
    if (!isShowMode) return undefined;

    screenController.setKeptAwake(true);
    screenController.setBrightnessRaised(true);
    const unsubscribe = appState.subscribe((state) =>
      screenController.setBrightnessRaised(state === 'active'),
    );

    return () => {
      unsubscribe();
      screenController.setOrientation('portrait');
      screenController.setKeptAwake(false);
      screenController.setBrightnessRaised(false);
    };
  }, [appState, isShowMode, screenController]);
}
