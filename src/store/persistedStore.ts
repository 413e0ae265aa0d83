import type {ZodType, ZodTypeDef} from 'zod/v3';
import {createStore, type StoreApi} from 'zustand';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {Services} from '../services/Services';

export type StateServices = Pick<Services, 'keyValueStorage' | 'logger'>;

/** Its input is any stored value, so it can also migrate an earlier one. */
type StoredSchema<State> = ZodType<State, ZodTypeDef, unknown>;

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Updates the state at once, and resolves when it is written. */
  saveState(changes: Partial<State>): Promise<void>;
  /** Restores the initial state at once and removes the key, which needs no free space. */
  resetState(): Promise<void>;
}

/**
 * Returns null when the value under `key` is missing or unreadable. A failed read rejects. Zustand's
 * `persist` would continue with the initial state instead, and its next write would replace the
 * stored one.
 */
export async function readStoredState<State>(
  {keyValueStorage, logger}: StateServices,
  key: string,
  schema: StoredSchema<State>,
): Promise<State | null> {
  const json = await keyValueStorage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    logger.logError(new Error(`the value of key ${key} is unreadable: ${error}`));
    return null;
  }
}

/** Loads the state under `key`, or `initialState` when the value is missing or unreadable. */
export async function loadPersistedStore<State extends object>(
  services: StateServices,
  key: string,
  schema: StoredSchema<State>,
  initialState: State,
): Promise<PersistedStore<State>> {
  const state = await readStoredState(services, key, schema);
  return createPersistedStore(services.keyValueStorage, key, state ?? initialState, initialState);
}

export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  state: State,
  initialState: State,
): PersistedStore<State> {
  const {setState, ...store} = createStore<State>(() => state);
  let latestWrite: Promise<void> | undefined;

  /** AsyncStorage runs each call in its own native task, so overlapping writes can change order. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    latestWrite = latestWrite?.then(write, write) ?? write();
    return latestWrite;
  }

  function saveState(changes: Partial<State>): Promise<void> {
    setState(changes);
    const json = JSON.stringify(store.getState());
    return enqueueWrite(() => storage.setItem(key, json));
  }

  function resetState(): Promise<void> {
    setState(initialState);
    return enqueueWrite(() => storage.removeItem(key));
  }

  return {...store, saveState, resetState};
}
