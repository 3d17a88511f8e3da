import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Toggle } from '@/components/Toggle';
import { useFormatter } from '@/features/settings/useFormatter';
import type { ShareSource } from '@/features/shares/loadShareSource';
import { joinQuantity } from '@core/format/formatter';
import { HIDDEN_RADIUS_M } from '@core/route/trim';
import { planShare, type ShareOptions } from '@core/share/planShare';

interface ShareOptionsGroupProps {
  recipientField: ReactElement;
  source: ShareSource;
  options: ShareOptions;
  isDisabled: boolean;
  onChange: (changes: Partial<ShareOptions>) => void;
}

export function ShareOptionsGroup({
  recipientField,
  source,
  options,
  isDisabled,
  onChange,
}: ShareOptionsGroupProps): ReactElement {
  const { t } = useTranslation('shares');
  const formatter = useFormatter();
  const { isRouteEndsHidden } = options;
  const hasRoute = source.route.length > 0;
  const hasClips = source.media.some((media) => media.mediaType === 'video');

  // The row describes what the toggle adds, whether it is on or off.
  const eligibleClips = useMemo(
    () =>
      planShare(source, { includesClips: true, isRouteEndsHidden }).media.filter(
        (media) => media.mediaType === 'video',
      ),
    [source, isRouteEndsHidden],
  );
  const clipBytes = eligibleClips.reduce((sum, clip) => sum + clip.estimatedBytes, 0);
  const clipSummary =
    eligibleClips.length === 0
      ? t('form.clips.noneEligible')
      : t('form.clips.summary', {
          count: eligibleClips.length,
          size: joinQuantity(formatter.formatMegabytes(clipBytes)),
        });
  const hiddenDistance = joinQuantity(formatter.formatElevation(HIDDEN_RADIUS_M));

  return (
    <ListGroup>
      {recipientField}
      {hasClips && (
        <ListRow
          icon="video"
          title={t('form.clips.title')}
          subtitle={clipSummary}
          trailing={
            <Toggle
              label={t('form.clips.title')}
              value={options.includesClips}
              disabled={isDisabled}
              onValueChange={(includesClips) => onChange({ includesClips })}
            />
          }
        />
      )}
      {(hasRoute || hasClips) && (
        <ListRow
          icon="eye-off"
          title={t('form.hideEnds.title')}
          subtitle={
            hasRoute
              ? t('form.hideEnds.subtitle', { distance: hiddenDistance })
              : t('form.hideEnds.subtitleWithoutRoute')
          }
          trailing={
            <Toggle
              label={t('form.hideEnds.title')}
              value={isRouteEndsHidden}
              disabled={isDisabled}
              onValueChange={(isHidden) => onChange({ isRouteEndsHidden: isHidden })}
            />
          }
        />
      )}
    </ListGroup>
  );
}
