import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { ScenarioPicker } from './components/ScenarioPicker';
import { ShareSheetDialog } from './components/ShareSheetDialog';
import { SystemSettingsDialog } from './components/SystemSettingsDialog';
import { prepareServices } from './launch';
import { readLaunchOptions } from './launchOptions';
import type { DevServices } from './scenarios/Scenario';

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<DevServices | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useEffect(() => {
    async function launchApp(): Promise<void> {
      if (Platform.OS !== 'web') {
        await registerDevMenuItems([
          { name: 'Scenarios', callback: () => setIsPickerOpen(true), shouldCollapse: true },
        ]);
      }
      const options = await readLaunchOptions();
      setServices(await prepareServices(options));
      setIsPickerOpen(options.showsPicker);
    }
    void launchApp();
  }, []);

  if (services === null) return null;
  return (
    <>
      <App services={services} />
      <ShareSheetDialog shareSheet={services.shareSheet} />
      <SystemSettingsDialog systemSettings={services.systemSettings} />
      {isPickerOpen && (
        <ScenarioPicker services={services} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
