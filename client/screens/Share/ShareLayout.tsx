import { useHeaderHeight } from '@react-navigation/elements';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Screen, useContentBottomPadding } from '@/components/Screen';
import { applyOpacity, colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

/** With less room, as above a keyboard or with large text, the footer scrolls with the form. */
const MIN_PINNED_FOOTER_LAYOUT_HEIGHT = 440;
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

interface ShareLayoutProps {
  children: ReactNode;
  footer: ReactNode;
  /** The top of the focused field in the content, which stays in view when the keyboard opens. */
  focusedFieldY?: number;
}

export function ShareLayout({ children, footer, focusedFieldY }: ShareLayoutProps): ReactElement {
  const headerHeight = useHeaderHeight();
  const paddingBottom = useContentBottomPadding();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [height, setHeight] = useState(windowHeight - headerHeight);
  const isFooterPinned = height >= MIN_PINNED_FOOTER_LAYOUT_HEIGHT * fontScale;

  function scrollToFocusedField(): void {
    if (focusedFieldY !== undefined) scrollRef.current?.scrollTo({ y: focusedFieldY - spacing.sm });
  }

  return (
    <Screen>
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={styles.fill}
        >
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToFocusedField}
            contentContainerStyle={[styles.content, !isFooterPinned && { paddingBottom }]}
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
          {isFooterPinned && (
            <View style={[styles.footer, { paddingBottom }]}>
              <LinearGradient colors={FADE_COLORS} style={styles.fade} />
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    right: 0,
    left: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
