import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors } from '@core/theme/colors';

import type { FakeSystemSettings, SettingsPage } from '../fakes/FakeSystemSettings';
import { relaunchApp } from '../launchOptions';
import { SystemSheet } from './SystemSheet';
import { DEFAULT_SCENARIO_NAME } from '../scenarios/scenarios';
import { writeDevState } from '../services/devState';

const PAGE_DESCRIPTIONS: Record<SettingsPage, string> = {
  app: 'A phone opens Safelight’s page in the system settings.',
  health: 'A phone opens its health permissions.',
  healthStoreListing: 'A phone opens Health Connect in the Play Store.',
};

/** Keeps the app's data. A phone also restarts an app whose permissions have changed. */
async function grantAllAccess(): Promise<void> {
  await writeDevState('healthAccess', 'requested');
  await writeDevState('photoAccess', 'full');
  await relaunchApp(DEFAULT_SCENARIO_NAME, false);
}

export function SystemSettingsDialog({
  systemSettings,
}: {
  systemSettings: FakeSystemSettings;
}): ReactElement | null {
  const [page, setPage] = useState<SettingsPage | null>(null);
  useEffect(() => systemSettings.pageRequests.subscribe(setPage), [systemSettings]);
  if (page === null) return null;

  return (
    <SystemSheet title="System settings" onClose={() => setPage(null)}>
      <AppText color={colors.textSecondary} isCentered>
        {PAGE_DESCRIPTIONS[page]}
      </AppText>
      <Button label="Allow everything" onPress={grantAllAccess} />
    </SystemSheet>
  );
}
