import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuantityText } from '@/components/QuantityText';
import { useFormatter } from '@/features/settings/useFormatter';
import { useReadoutFrame } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { joinQuantity } from '@core/format/formatter';
import { computeFrame } from '@core/story/frame';
import { describeCounters } from '@core/story/readouts';
import { colors } from '@core/theme/colors';

import { PlayerText } from '../PlayerText';
import { MAX_FONT_SCALE } from '../usePlayerMetrics';

/** IBM Plex Mono's advance width, in ems. */
const DIGIT_WIDTH = 0.6;
/** The mean advance width of a unit's letters, in points. */
const UNIT_LETTER_WIDTH = 7.5;

interface CountersProps {
  playhead: Playhead;
  height: number;
  isCompact: boolean;
}

export function Counters({ playhead, height, isCompact }: CountersProps): ReactElement {
  const { t } = useTranslation('story');
  const formatter = useFormatter();
  const { story } = playhead;
  const counters = describeCounters(story, useReadoutFrame(playhead), formatter);
  const totals = describeCounters(story, computeFrame(story, story.durationS), formatter);
  // A numbers-only story shows its first counter inside the dial.
  const firstIndex = story.origin === null ? 1 : 0;

  return (
    <View style={[styles.row, { height }]}>
      {counters.map(({ kind, quantity }, index) => {
        if (index < firstIndex) return null;
        const isProminent = index === 0 || firstIndex === 1;
        const [prominentSize, regularSize] = isCompact ? [28, 18] : [38, 22];
        const fontSize = isProminent ? prominentSize : regularSize;
        // Reserving the final value's width keeps the columns still as digits are added.
        const { value, unit } = totals[index].quantity;
        const minWidth = value.length * fontSize * DIGIT_WIDTH + unit.length * UNIT_LETTER_WIDTH;
        const label = t(`counters.${kind}`);
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${label} ${joinQuantity(quantity)}`}
            style={{ minWidth }}
          >
            <PlayerText variant="label" color={colors.textMuted}>
              {label}
            </PlayerText>
            <QuantityText
              quantity={quantity}
              variant={isProminent ? 'numberDisplay' : 'numberLarge'}
              maxFontSizeMultiplier={isProminent ? 1.15 : MAX_FONT_SCALE}
              style={{
                fontSize,
                lineHeight: fontSize * 1.2,
                marginBottom: isProminent ? 0 : 0.2 * regularSize,
              }}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
