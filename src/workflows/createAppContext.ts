import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import pLimit from 'p-limit';
import {createApiClient} from '../api/apiClient';
import {loadRenderResources} from '../renderer/renderResources';
import type {Services} from '../services/Services';
import {getCredentialHeaders} from '../store/sessionStore';
import {loadStores} from '../store/stores';
import {endInvalidSession} from './account/endInvalidSession';
import {sendAfterMerge} from './account/mergeDevice';
import type {AppContext} from './AppContext';
import {logError} from './logError';

export async function createAppContext(services: Services): Promise<AppContext> {
  const [stores, renderResources] = await Promise.all([
    loadStores(services, error => logError({services}, error)),
    loadRenderResources(),
  ]);
  // The API client rejects at once when offline, which gives screens a state to show.
  const requestDefaults = {networkMode: 'always', retry: false} as const;
  const sendRequest = (request: Request): Promise<Response> => sendAfterMerge(context, request);
  const context: AppContext = {
    api: createApiClient(
      {...services, sendRequest},
      {
        getHeaders: () => getCredentialHeaders(stores.session.getState()),
        onInvalidToken: () => endInvalidSession(context),
      },
    ),
    queryClient: new QueryClient({
      queryCache: new QueryCache({onError: error => logError(context, error)}),
      mutationCache: new MutationCache({onError: error => logError(context, error)}),
      defaultOptions: {
        queries: {...requestDefaults, refetchOnReconnect: 'always'},
        mutations: requestDefaults,
      },
    }),
    renderResources,
    services,
    stores,
    enqueueImageTask: pLimit(1),
    enqueuePurchaseTask: pLimit(1),
  };
  return context;
}
