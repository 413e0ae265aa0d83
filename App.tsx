import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {OverlayHost} from './src/components/Overlay';
import {ToastHost} from './src/components/ToastHost';
import {AppNavigator} from './src/navigation/AppNavigator';
import {AppContextProvider} from './src/providers/AppContextProvider';
import {ThemeProvider} from './src/providers/ThemeProvider';
import {CrashScreen} from './src/screens/crash/CrashScreen';
import type {Services} from './src/services/Services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <services.SafeAreaProvider>
        <ThemeProvider mode="system">
          <ErrorBoundary FallbackComponent={CrashScreen} onError={services.logger.logError}>
            <AppContextProvider services={services}>
              <OverlayHost>
                <AppNavigator />
              </OverlayHost>
              <ThemeProvider mode="dark">
                <ToastHost />
              </ThemeProvider>
            </AppContextProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
