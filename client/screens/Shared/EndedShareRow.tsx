import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EndedShare } from '@/features/shares/share';
import { useFormatDay } from '@/features/shares/useFormatDay';
import { spacing } from '@core/theme/metrics';

import { ShareHeading } from './ShareHeading';

export function EndedShareRow({ share }: { share: EndedShare }): ReactElement {
  const { t } = useTranslation('shares');
  const formatDay = useFormatDay('dayMonthYear');
  const date = formatDay(share.endedAt);
  return (
    <View style={styles.row}>
      <ShareHeading share={share} detail={t(`list.${share.state}`, { date })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
