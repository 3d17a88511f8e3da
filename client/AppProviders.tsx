import { QueryClientProvider, QueryErrorResetBoundary } from '@tanstack/react-query';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from '@/components/CrashFallback';
import { ToastHost } from '@/components/ToastHost';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/platform/Services';
import { ServicesContext } from '@/platform/ServicesContext';
import { getQueryClient } from '@/queryClient';
import { colors } from '@core/theme/colors';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <QueryClientProvider client={getQueryClient(services)}>
              <QueryErrorResetBoundary>
                {({ reset }) => (
                  <ErrorBoundary FallbackComponent={CrashFallback} onReset={reset}>
                    <Suspense>{children}</Suspense>
                  </ErrorBoundary>
                )}
              </QueryErrorResetBoundary>
              <ToastHost />
            </QueryClientProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
