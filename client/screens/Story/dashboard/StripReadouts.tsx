import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useFormatter } from '@/features/settings/useFormatter';
import { useReadoutFrame } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { describeElevation, describeHeartRate, type StripReadout } from '@core/story/readouts';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';

interface StripReadoutsProps {
  playhead: Playhead;
  height: number;
}

/** The live values above the strip, each in the color of its line. */
export function StripReadouts({ playhead, height }: StripReadoutsProps): ReactElement {
  const { t } = useTranslation('story');
  const formatter = useFormatter();
  const frame = useReadoutFrame(playhead);

  function renderReadout(
    readout: StripReadout | null,
    icon: IconName,
    color: string,
  ): ReactElement {
    if (readout === null) return <View />;
    const text = t(`strip.${readout.key}`, { replace: readout.values });
    return (
      <View
        accessible
        role="group"
        aria-label={`${t(`stripLabels.${readout.key}`)} ${text}`}
        style={styles.readout}
      >
        <Icon name={icon} size={11} color={color} />
        <PlayerText variant="numberSmall" color={color} style={styles.text}>
          {text}
        </PlayerText>
      </View>
    );
  }

  return (
    <View style={[styles.row, { height }]}>
      {renderReadout(
        describeElevation(playhead.story, frame, formatter),
        'triangle',
        colors.accent,
      )}
      {renderReadout(
        describeHeartRate(playhead.story, frame, formatter),
        'heart',
        colors.textSecondary,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  readout: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  text: { flexShrink: 1, letterSpacing: -0.3 },
});
