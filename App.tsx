import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {OverlayHost} from 'components/content/Overlay';
import {CrashScreen} from 'components/screens/CrashScreen';
import {Root} from 'components/screens/navigation/Root';
import {queryClient} from 'network/queryClient';

export const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <QueryClientProvider client={queryClient}>
          <OverlayHost>
            <Root />
          </OverlayHost>
        </QueryClientProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
