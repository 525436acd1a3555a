import { createContext } from 'react';

/** Gives a form's fields `{ focusField, scrollToView }` from the enclosing EditorScreen. */
export const EditorContext = createContext({ focusField: null, scrollToView: null });
