import { createStore } from 'zustand/vanilla';

export function createSnackbarStore() {
  return createStore((set) => ({
    message: { id: 0, text: '', isError: false },
    isVisible: false,
    showSnackbar: (
      text,
      { isError = false, icon = isError ? 'alert-circle' : 'checkmark-circle' } = {},
    ) =>
      set(({ message }) => ({
        message: { id: message.id + 1, text, isError, icon },
        isVisible: true,
      })),
    hideSnackbar: () => set({ isVisible: false }),
  }));
}
