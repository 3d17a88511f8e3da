import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/features/settings/useFormatter';
import type { EndedShare } from '@/features/shares/share';
import { toDeviceTime } from '@core/activity/localTime';
import { spacing } from '@core/theme/metrics';

import { ShareHeading } from './ShareHeading';

export function EndedShareRow({ share }: { share: EndedShare }): ReactElement {
  const { t } = useTranslation('shares');
  const { formatDate } = useFormatter();
  const date = formatDate(toDeviceTime(share.endedAt), 'dayMonth');
  return (
    <View style={styles.row}>
      <ShareHeading share={share} detail={t(`list.${share.state}`, { date })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
