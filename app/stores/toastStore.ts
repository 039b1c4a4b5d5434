import { createStore, type StoreApi } from 'zustand/vanilla';

export const TOAST_DURATION_MS = 4_000;
export const SAVE_FAILURE_MESSAGE = "Couldn't save";

export interface ToastState {
  /** A new object for each toast, so that a repeated message is announced again. */
  toast: { message: string } | null;
  showToast(message: string): void;
  /** Does nothing if another message is showing. */
  dismissToast(message: string): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast(message) {
      clearTimeout(dismissTimer);
      dismissTimer = setTimeout(() => set({ toast: null }), TOAST_DURATION_MS);
      set({ toast: { message } });
    },
    dismissToast(message) {
      if (get().toast?.message === message) set({ toast: null });
    },
  }));
}
