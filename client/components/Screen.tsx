import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

/** The padding that keeps the end of the content clear of the tab bar or the home indicator. */
export function useContentBottomPadding(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
}

/** The gradient below a navigator's header. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.background]}
      locations={[0, 0.6]}
      style={styles.screen}
    >
      {children}
    </LinearGradient>
  );
}

/** A scrolling column of sections. */
export function ScrollScreen({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const paddingBottom = useContentBottomPadding();
  return (
    <Screen>
      <ScrollView
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
