import { enableScreens } from 'react-native-screens';

/**
 * Takes inactive screens out of the focus order, as a phone does. A detached screen keeps its layout
 * on a phone; a browser gives it `display: none`, under which FlashList measures its rows as 0.
 */
export function detachInactiveScreens() {
  enableScreens();
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    div[style*="display: none"] { display: flex !important; }
    div[style*="display: none"], div[style*="display: none"] [style*="visibility"] { visibility: hidden !important; }`;
  document.head.append(styleElement);
}
