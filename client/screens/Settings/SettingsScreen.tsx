import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { HealthAccessRow, PhotoAccessRow } from '@/features/access/AccessRows';
import { useActivityCountQuery } from '@/features/activities/queries';
import { useStreetMapsQuery } from '@/features/maps/queries';
import { useSettings, useUpdateSettingsMutation } from '@/features/settings/queries';
import type { TabScreenProps } from '@/navigation/routes';
import { UNIT_SYSTEMS } from '@core/format/units';
import { colors } from '@core/theme/colors';

import { DeleteDataRow } from './DeleteDataRow';

function UnitsRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { units } = useSettings();
  const updateSettings = useUpdateSettingsMutation();
  const options = UNIT_SYSTEMS.map((value) => ({
    value,
    label: t(`units.${value}`),
    accessibilityLabel: t(`units.${value}Name`),
  }));
  return (
    <ListRow
      icon="navigation"
      title={t('units.title')}
      trailing={
        <SegmentedControl
          label={t('units.title')}
          options={options}
          value={units}
          onValueChange={(value) => updateSettings.mutate({ units: value })}
        />
      }
    />
  );
}

function StreetMapsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const maps = useStreetMapsQuery().data;
  const subtitle =
    maps &&
    t(maps.imported.length === 0 ? 'streetMaps.bundledOnly' : 'streetMaps.withImported', {
      bundledCount: maps.bundled.length,
      importedCount: maps.imported.length,
    });
  return <ListRow icon="map" title={t('streetMaps.title')} subtitle={subtitle} onPress={onPress} />;
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const workoutCount = useActivityCountQuery().data;
  return (
    <ScrollScreen>
      <ListGroup title={t('sections.map')}>
        <UnitsRow />
        <StreetMapsRow onPress={() => navigation.navigate('StreetMaps')} />
      </ListGroup>
      <ListGroup title={t('sections.access')}>
        <HealthAccessRow workoutCount={workoutCount} />
        <PhotoAccessRow />
      </ListGroup>
      <ListGroup title={t('sections.privacy')}>
        <ListRow
          icon="shield"
          title={t('privacyRow.title')}
          subtitle={t('privacyRow.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="info"
          title={t('creditsRow')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <ListGroup>
        <DeleteDataRow onReviewShares={() => navigation.navigate('Shared')} />
      </ListGroup>
      <AppText variant="caption" color={colors.textMuted} isCentered>
        {t('version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollScreen>
  );
}
