import { useCallback, useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useActivityCountQuery } from '@/features/activities/queries';
import { useAutomaticImport, useImportStatus } from '@/features/activities/useImport';
import type { TabScreenProps } from '@/navigation/routes';
import type { Sport } from '@core/activity/types';

import { ActivityList } from './ActivityList';
import { ImportStatusBanner } from './ImportStatusBanner';
import { SportFilter } from './SportFilter';

export function ActivitiesScreen({ navigation }: TabScreenProps<'Activities'>): ReactElement {
  const [sport, setSport] = useState<Sport | null>(null);
  const activityCount = useActivityCountQuery().data;
  const importState = useImportStatus().state;
  const isImporting = importState === 'pending' || importState === 'importing';
  // This is the first tab, so it stays mounted for as long as the tabs do.
  useAutomaticImport();

  const openStory = useCallback(
    (activityId: string) => navigation.navigate('Story', { activityId }),
    [navigation],
  );

  return (
    <Screen>
      {(activityCount !== 0 || isImporting) && (
        <SportFilter sport={sport} onSportChange={setSport} />
      )}
      <ImportStatusBanner />
      <ActivityList
        key={sport}
        sport={sport}
        onActivityPress={openStory}
        onClearFilter={() => setSport(null)}
      />
    </Screen>
  );
}
