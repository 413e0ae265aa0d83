import {createStore, type StoreApi} from 'zustand';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
}

interface ToastState {
  toast: Toast | null;
  /** The height that the focused screen keeps clear below a toast. Null puts it below the header. */
  bottomOffset: number | null;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({toast: null, bottomOffset: null}));
}
