import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { QuantityText } from '@/components/QuantityText';
import { SectionHeader } from '@/components/SectionHeader';
import { SportIcon } from '@/components/SportIcon';
import { useFormatter } from '@/features/settings/useFormatter';
import { SPORTS } from '@core/activity/types';
import type { SportTotal } from '@core/calendar/month';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

const MIN_COLUMN_WIDTH = 84;

export function MonthTotals({ totals }: { totals: SportTotal[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  // Four sports form two rows of two, instead of three and one.
  const columnStyle = {
    minWidth: MIN_COLUMN_WIDTH * fontScale,
    flexBasis: totals.length === SPORTS.length ? '50%' : '33%',
  } as const;

  return (
    <View>
      <SectionHeader title={t('monthTotals')} />
      <Panel style={styles.panel}>
        {totals.map(({ sport, activityCount, distanceM }) => (
          <View key={sport} accessible style={[styles.column, columnStyle]}>
            <View style={styles.count}>
              <SportIcon sport={sport} />
              <AppText variant="caption" color={colors.textSecondary} style={styles.countText}>
                {t(`sportCounts.${sport}`, { count: activityCount })}
              </AppText>
            </View>
            <QuantityText variant="numberLarge" quantity={formatter.formatDistance(distanceM)} />
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  column: { flexGrow: 1, justifyContent: 'space-between' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  countText: { flexShrink: 1 },
});
