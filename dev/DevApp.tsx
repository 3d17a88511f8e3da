import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/App';

import { ShareSheetDialog } from './components/ShareSheetDialog';
import { prepareLaunch, type Launch } from './launch';

export function DevApp(): ReactElement | null {
  const [launch, setLaunch] = useState<Launch | null>(null);
  useEffect(() => {
    void prepareLaunch().then(setLaunch);
  }, []);
  if (launch === null) return null;

  return (
    <>
      <App services={launch.services} />
      <ShareSheetDialog shareSheet={launch.services.shareSheet} />
    </>
  );
}
