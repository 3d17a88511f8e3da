import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { ScrollScreen } from './Screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  // An error during launch would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollScreen>
      <ErrorState message={t('errors.crash')} onRetry={() => resetErrorBoundary()} />
    </ScrollScreen>
  );
}
