import {createStore, type StoreApi} from 'zustand';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
}

export type ToastStore = StoreApi<{toast: Toast | null}>;

export function createToastStore(): ToastStore {
  return createStore<{toast: Toast | null}>(() => ({toast: null}));
}
