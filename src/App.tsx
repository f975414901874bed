import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideNativeSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { createQueryClient } from '@/hooks/queries/queryClient';
import { useDateRollover } from '@/hooks/useDateRollover';
import { LockGuard } from '@/navigation/LockGuard';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/platform/services';
import { ErrorBoundary } from '@/screens/startup/ErrorBoundary';
import { StartupErrorScreen } from '@/screens/startup/ErrorScreen';
import { SplashScreen } from '@/screens/startup/SplashScreen';
import { startApp } from '@/startup';
import { ServicesContext, useServices } from '@/state/services';
import { useSessionId } from '@/state/sessionStore';

void preventAutoHideAsync();

type StartupState = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

function Session(): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  useDateRollover();

  useEffect(() => {
    startApp(services, queryClient).then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
    return () => queryClient.clear();
  }, [services, queryClient]);

  useEffect(() => {
    if (startup.status !== 'loading') hideNativeSplash();
  }, [startup.status]);

  if (startup.status === 'loading') return <SplashScreen />;
  if (startup.status === 'failed') return <StartupErrorScreen error={startup.error} />;
  return (
    <QueryClientProvider client={queryClient}>
      <LockGuard>
        <RootNavigator />
      </LockGuard>
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const sessionId = useSessionId();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary key={sessionId}>
                <Session />
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
