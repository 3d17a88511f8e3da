import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useStreetMapsQuery } from '@/features/maps/queries';
import { colors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

import { ImportControls } from './ImportControls';
import { StreetMapSections } from './StreetMapSections';

const CARD_HEIGHT = 196;
const DIRECTIONS = [
  { key: 'extract', icon: 'crop' },
  { key: 'save', icon: 'folder' },
  { key: 'import', icon: 'map' },
] as const;

export function StreetMapsScreen(): ReactElement {
  const { t } = useTranslation('maps');
  const { data: maps, isLoadingError, refetch } = useStreetMapsQuery();

  if (isLoadingError) {
    return (
      <Screen>
        <ErrorState message={t('loadFailed')} onRetry={() => void refetch()} />
      </Screen>
    );
  }

  return (
    <ScrollScreen>
      <ImportControls />
      {maps ? <StreetMapSections {...maps} /> : <Skeleton height={CARD_HEIGHT} radius={radii.lg} />}
      <ListGroup title={t('sections.directions')}>
        {DIRECTIONS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`directions.${key}.title`)}
            subtitle={t(`directions.${key}.message`)}
          />
        ))}
      </ListGroup>
      <AppText variant="footnote" color={colors.textMuted} isCentered>
        {t('attribution')}
      </AppText>
    </ScrollScreen>
  );
}
