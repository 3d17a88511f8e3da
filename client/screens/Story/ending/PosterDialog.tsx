import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useSettings } from '@/features/settings/queries';
import { useSharePosterMutation } from '@/features/story/useSharePosterMutation';
import { useActivityTitle } from '@/locales/useActivityTitle';
import { buildPreviewCard } from '@core/share/previewCard';
import type { StoryInput } from '@core/story/input';
import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

import { FullScreenDialog, getDialogContentHeight } from '../FullScreenDialog';
import { PlayerText } from '../PlayerText';
import type { PlayerMetrics } from '../usePlayerMetrics';
import { Poster, POSTER_SIZE } from './Poster';

const FOOTER_HEIGHT = 96;

interface PosterDialogProps {
  input: StoryInput;
  metrics: PlayerMetrics;
  onClose: () => void;
}

/** Shows the poster before it leaves the phone. */
export function PosterDialog({
  input: { activity, route },
  metrics,
  onClose,
}: PosterDialogProps): ReactElement {
  const { t } = useTranslation('story');
  const { units } = useSettings();
  const getTitle = useActivityTitle();
  const posterRef = useRef<View>(null);
  const mutation = useSharePosterMutation(posterRef);
  const card = useMemo(() => buildPreviewCard(activity, route, units), [activity, route, units]);

  const maxHeight = getDialogContentHeight(metrics) - FOOTER_HEIGHT * metrics.fontScale;
  const scale = Math.min(
    (metrics.width - 2 * metrics.gutter) / POSTER_SIZE.width,
    maxHeight / POSTER_SIZE.height,
  );

  return (
    <FullScreenDialog title={t('poster.title')} metrics={metrics} onClose={onClose}>
      <View style={styles.preview}>
        <View style={[styles.frame, { transform: [{ scale }] }]}>
          <Poster ref={posterRef} card={card} title={card.place || getTitle(activity)} />
        </View>
      </View>
      <View style={[styles.footer, { paddingHorizontal: metrics.gutter }]}>
        <PlayerText
          aria-live="polite"
          variant="caption"
          color={mutation.isError ? colors.danger : colors.textSecondary}
          numberOfLines={2}
          isCentered
        >
          {t(mutation.isError ? 'poster.failed' : 'poster.privacy')}
        </PlayerText>
        <Button
          icon="share"
          label={t('poster.send')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      </View>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.surfaceEdge,
  },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
});
