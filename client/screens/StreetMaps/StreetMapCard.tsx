import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import type { StreetMap } from '@/features/maps/listStreetMaps';
import { useSettings } from '@/features/settings/queries';
import { useFormatter } from '@/features/settings/useFormatter';
import { METERS_PER_DISTANCE_UNIT } from '@core/format/units';
import { type GeoBounds, measureGeoBounds } from '@core/map/geoBounds';
import { colors } from '@core/theme/colors';

import { MapPreviewImage } from './MapPreviewImage';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

interface StreetMapCardProps {
  map: StreetMap;
  /** Absent for a bundled region. */
  onRemove?: () => void;
}

export function StreetMapCard({ map, onRemove }: StreetMapCardProps): ReactElement {
  const { t } = useTranslation('maps');
  const { formatNumber } = useFormatter();
  const { units } = useSettings();

  function formatExtent(bounds: GeoBounds): string {
    const { widthM, heightM } = measureGeoBounds(bounds);
    const formatLength = (lengthM: number): string =>
      formatNumber(Math.max(1, lengthM / METERS_PER_DISTANCE_UNIT[units]));
    return t('extent', { width: formatLength(widthM), height: formatLength(heightM), unit: units });
  }

  function formatSize(sizeBytes: number): string {
    return sizeBytes < BYTES_PER_GIGABYTE
      ? t('megabytes', { size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1) })
      : t('gigabytes', { size: formatNumber(sizeBytes / BYTES_PER_GIGABYTE, 1) });
  }

  const removeButton = onRemove && (
    <IconButton
      icon="trash-2"
      variant="danger"
      label={t('remove.label', { name: map.name })}
      onPress={onRemove}
    />
  );

  if (map.bounds === null) {
    return (
      <Panel isPadded={false}>
        <ListRow
          icon="alert-triangle"
          title={map.name}
          subtitle={t('damaged')}
          subtitleColor={colors.danger}
          trailing={removeButton}
        />
      </Panel>
    );
  }

  const extent = formatExtent(map.bounds);
  return (
    <Panel isPadded={false}>
      <MapPreviewImage mapId={map.id} />
      <ListRow
        title={map.name}
        subtitle={map.sizeBytes === null ? extent : `${extent} · ${formatSize(map.sizeBytes)}`}
        trailing={removeButton}
      />
    </Panel>
  );
}
