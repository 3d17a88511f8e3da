import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/components/haptics';
import { Icon, type IconName } from '@/components/Icon';
import { ActivitiesScreen } from '@/screens/Activities/ActivitiesScreen';
import { CalendarScreen } from '@/screens/Calendar/CalendarScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SharedScreen } from '@/screens/Shared/SharedScreen';
import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';
import { typography } from '@core/theme/typography';

import type { TabParamList } from './routes';
import { useHeaderOptions } from './useHeaderOptions';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 62;
const ICON_PILL_SIZE = { width: 52, height: 30 };

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Activities: 'film',
  Calendar: 'calendar',
  Shared: 'send',
  Settings: 'sliders',
};

function renderTabBarBackground(): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <BlurView tint="systemChromeMaterialDark" intensity={100} style={StyleSheet.absoluteFill} />
    );
  }
  return <View style={styles.opaqueBackground} />;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getHeaderOptions = useHeaderOptions();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    return {
      ...getHeaderOptions(name),
      tabBarAccessibilityLabel: t(`screens.${name}`),
      tabBarActiveTintColor: colors.text,
      tabBarInactiveTintColor: colors.textMuted,
      tabBarBackground: renderTabBarBackground,
      tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      tabBarLabelPosition: 'below-icon',
      tabBarAllowFontScaling: false,
      tabBarLabelStyle: styles.label,
      tabBarIconStyle: ICON_PILL_SIZE,
      tabBarIcon: ({ focused, color }) => (
        <View style={[styles.iconPill, focused && styles.activeIconPill]}>
          <Icon name={TAB_ICONS[name]} color={color} />
        </View>
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenListeners={{ tabPress: () => playHaptic('selection') }}
    >
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Shared" component={SharedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', paddingTop: spacing.xs, borderTopWidth: 0, elevation: 0 },
  opaqueBackground: { flex: 1, backgroundColor: colors.tabBar },
  label: { ...typography.footnote, fontWeight: 'normal', marginTop: 2 },
  iconPill: {
    ...ICON_PILL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  activeIconPill: { backgroundColor: colors.control },
});
