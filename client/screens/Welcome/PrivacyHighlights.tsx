import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@core/theme/metrics';

const HIGHLIGHTS = [
  { key: 'workouts', icon: 'activity' },
  { key: 'photos', icon: 'image' },
  { key: 'privacy', icon: 'lock' },
] as const;

/** What the app reads and what may leave the phone. */
export function PrivacyHighlights(): ReactElement {
  const { t } = useTranslation('welcome');
  return (
    <View style={styles.list}>
      {HIGHLIGHTS.map(({ key, icon }, index) => (
        <FadeInView key={key} index={index + 1}>
          <ListRow
            icon={icon}
            title={t(`highlights.${key}.title`)}
            subtitle={t(`highlights.${key}.message`)}
            isInset={false}
          />
        </FadeInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
