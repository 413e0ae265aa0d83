import type {ZodType} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import type {KeyValueStorage} from '../services/KeyValueStorage';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Updates the state at once, and resolves when it is written. */
  saveState(changes: Partial<State>): Promise<void>;
  /** Restores the initial state at once and removes the key, which needs no free space. */
  resetState(): Promise<void>;
}

/**
 * Loads the state under `key`, or `initialState` when there is none. A failed read rejects.
 * Zustand's `persist` would continue with the initial state instead, and its next write would
 * replace the device id that owns the user's credits.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
  initialState: State,
): Promise<PersistedStore<State>> {
  const json = await storage.getItem(key);
  const {setState, ...store} = createStore<State>(() =>
    json === null ? initialState : schema.parse(JSON.parse(json)),
  );

  function saveState(changes: Partial<State>): Promise<void> {
    setState(changes);
    return storage.setItem(key, JSON.stringify(store.getState()));
  }

  function resetState(): Promise<void> {
    setState(initialState);
    return storage.removeItem(key);
  }

  return {...store, saveState, resetState};
}
