import type {Services} from '../services/Services';
import {type AiJobStore, createAiJobStore} from './aiJobStore';
import {type BalanceCacheStore, loadBalanceCacheStore} from './balanceCacheStore';
import {type BatchStore, loadBatchStore} from './batchStore';
import {loadPendingCaptureStore, type PendingCaptureStore} from './pendingCaptureStore';
import {ProjectStore} from './ProjectStore';
import {createPurchaseStore, type PurchaseStore} from './purchaseStore';
import {loadSavedPresetStore, type SavedPresetStore} from './savedPresetStore';
import {loadSessionStore, type SessionStore} from './sessionStore';
import {loadSettingsStore, type SettingsStore} from './settingsStore';
import {loadShareOptionsStore, type ShareOptionsStore} from './shareOptionsStore';
import {createToastStore, type ToastStore} from './toastStore';

export interface Stores {
  aiJobs: AiJobStore;
  balanceCache: BalanceCacheStore;
  batches: BatchStore;
  pendingCaptures: PendingCaptureStore;
  projects: ProjectStore;
  purchases: PurchaseStore;
  savedPresets: SavedPresetStore;
  session: SessionStore;
  settings: SettingsStore;
  shareOptions: ShareOptionsStore;
  toasts: ToastStore;
}

export async function loadStores(
  services: Services,
  logError: (error: unknown) => void,
): Promise<Stores> {
  const [
    balanceCache,
    batches,
    pendingCaptures,
    projects,
    savedPresets,
    session,
    settings,
    shareOptions,
  ] = await Promise.all([
    loadBalanceCacheStore(services),
    loadBatchStore(services),
    loadPendingCaptureStore(services),
    ProjectStore.load(services, logError),
    loadSavedPresetStore(services),
    loadSessionStore(services.keyValueStorage),
    loadSettingsStore(services),
    loadShareOptionsStore(services),
  ]);
  return {
    aiJobs: createAiJobStore(),
    balanceCache,
    batches,
    pendingCaptures,
    projects,
    purchases: createPurchaseStore(),
    savedPresets,
    session,
    settings,
    shareOptions,
    toasts: createToastStore(),
  };
}
