import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, sizes } from '@core/theme/metrics';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, color }: { icon: IconName; color?: string }): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.controlSubtle,
  },
});
