import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useSettings, useUpdateSettingsMutation } from '@/features/settings/queries';
import type { RootStackParamList } from '@/navigation/routes';
import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';

/** Once it has been followed or dismissed, it never returns. */
export function StreetMapOffer(): ReactElement | null {
  const { t } = useTranslation('story');
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const { hasDismissedStreetMapOffer } = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  if (hasDismissedStreetMapOffer) return null;

  const dismissOffer = (): void => updateSettings({ hasDismissedStreetMapOffer: true });
  return (
    <View style={styles.offer}>
      <View style={styles.pill} />
      <PressableScale
        aria-label={t('map.addStreetMap')}
        onPress={() => {
          dismissOffer();
          navigation.navigate('StreetMaps');
        }}
        style={[styles.target, styles.action]}
      >
        <Icon name="map" size={14} color={colors.textSecondary} />
        <PlayerText variant="caption" color={colors.textSecondary}>
          {t('map.addStreetMap')}
        </PlayerText>
      </PressableScale>
      <PressableScale
        aria-label={t('map.dismissOffer')}
        onPress={dismissOffer}
        style={styles.target}
      >
        <Icon name="x" size={14} color={colors.textSecondary} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignSelf: 'flex-start', marginTop: -spacing.xs },
  pill: {
    position: 'absolute',
    inset: 0,
    marginVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  action: { gap: spacing.sm, paddingLeft: spacing.md },
});
