import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import type {Services} from '../services/Services';
import type {AppContext} from '../workflows/AppContext';
import {createAppContext} from '../workflows/createAppContext';
import {startBackgroundSync} from '../workflows/startBackgroundSync';

const ReactAppContext = createContext<AppContext | null>(null);

const contextByServices = new WeakMap<Services, Promise<AppContext>>();

/**
 * AI jobs outlive the component tree, which remounts after a crash and when Android recreates the
 * activity. A second context would run the same jobs again, and overwrite the first one's records.
 */
function getOrCreateAppContext(services: Services): Promise<AppContext> {
  const context = contextByServices.get(services) ?? createAppContext(services);
  contextByServices.set(services, context);
  context.catch(() => contextByServices.delete(services));
  return context;
}

interface AppContextProviderProps extends PropsWithChildren {
  services: Services;
}

/** Renders its children once the stores are loaded, and runs the background sync. */
export function AppContextProvider({services, children}: AppContextProviderProps): ReactNode {
  const [context, setContext] = useState<AppContext | null>(null);
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    getOrCreateAppContext(services).then(setContext, showBoundary);
  }, [services, showBoundary]);

  // A layout effect runs before the children's first queries, which need the network status.
  useLayoutEffect(() => (context ? startBackgroundSync(context) : undefined), [context]);

  return (
    context && (
      <ReactAppContext value={context}>
        <QueryClientProvider client={context.queryClient}>{children}</QueryClientProvider>
      </ReactAppContext>
    )
  );
}

export function useAppContext(): AppContext {
  const context = use(ReactAppContext);
  if (!context) {
    throw new Error('useAppContext was called outside AppContextProvider');
  }
  return context;
}
