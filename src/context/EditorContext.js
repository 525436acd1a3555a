import { createContext } from 'react';

/** Gives a form's fields the route's `focusField` and the scroller of the enclosing FormScrollView. */
export const EditorContext = createContext({
  focusField: null,
  scrollToView: null,
  scrollViewRef: null,
});
