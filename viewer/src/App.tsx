import type { ReactElement } from 'react';

import { Player } from './player/Player';
import { useShare } from './share/useShare';
import { ErrorBoundary } from './status/ErrorBoundary';
import { FailurePage } from './status/FailurePage';
import { LoadingPage } from './status/LoadingPage';

export function App(): ReactElement {
  const { state, retry } = useShare();
  if (state.status === 'loading') return <LoadingPage />;
  if (state.status === 'failed') return <FailurePage reason={state.reason} onRetry={retry} />;
  return (
    <ErrorBoundary fallback={<FailurePage reason="unreadable" onRetry={retry} />}>
      <Player manifest={state.manifest} mediaLoader={state.mediaLoader} />
    </ErrorBoundary>
  );
}
