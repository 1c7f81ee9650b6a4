import { createStore } from 'zustand/vanilla';

export function createSnackbarStore() {
  return createStore((set) => ({
    message: null,
    showMessage: (message) => set({ message }),
    dismissMessage: () => set({ message: null }),
  }));
}
