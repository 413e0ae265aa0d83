import type {QueryClient} from '@tanstack/react-query';
import type {LimitFunction} from 'p-limit';
import type {ApiClient} from '../api/apiClient';
import type {RenderResources} from '../renderer/renderResources';
import type {Services} from '../services/Services';
import type {Stores} from '../store/stores';

/** The dependencies of every workflow, which takes this as its first parameter. */
export interface AppContext {
  api: ApiClient;
  queryClient: QueryClient;
  renderResources: RenderResources;
  services: Services;
  stores: Stores;
  /** Runs tasks one at a time, so that at most one full-size image is in memory. */
  enqueueImageTask: LimitFunction;
  /** Runs tasks one at a time, so that two triggers do not post the same receipt at once. */
  enqueuePurchaseTask: LimitFunction;
}
