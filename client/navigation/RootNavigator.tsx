import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/features/settings/queries';
import { useShareRecovery } from '@/features/shares/useShareRecovery';
import { CreditsScreen } from '@/screens/Credits/CreditsScreen';
import { PhotoMatchesScreen } from '@/screens/PhotoMatches/PhotoMatchesScreen';
import { PrivacyScreen } from '@/screens/Privacy/PrivacyScreen';
import { ShareScreen } from '@/screens/Share/ShareScreen';
import { StoryScreen } from '@/screens/Story/StoryScreen';
import { StreetMapsScreen } from '@/screens/StreetMaps/StreetMapsScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { useCorruptRecordToast } from '@/storage/useCorruptRecordToast';
import { colors } from '@core/theme/colors';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useHeaderOptions } from './useHeaderOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.backgroundTop,
    text: colors.text,
    border: colors.divider,
  },
};

/** Cards, not native modals: an iOS modal would cover the toasts. */
const SHEET_OPTIONS = { animation: 'slide_from_bottom', headerBackVisible: false } as const;

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { hasCompletedWelcome } = useSettings();
  const getHeaderOptions = useHeaderOptions();
  useCorruptRecordToast();
  useShareRecovery();

  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator>
        {hasCompletedWelcome ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ headerShown: false, animation: 'fade' }}
            />
            <Stack.Screen
              name="Story"
              component={StoryScreen}
              // A full-screen back swipe would compete with scrubbing.
              options={{ headerShown: false, fullScreenGestureEnabled: false }}
            />
            <Stack.Screen
              name="PhotoMatches"
              component={PhotoMatchesScreen}
              options={{ ...getHeaderOptions('PhotoMatches'), ...SHEET_OPTIONS }}
            />
            <Stack.Screen
              name="Share"
              component={ShareScreen}
              options={{ ...getHeaderOptions('Share'), ...SHEET_OPTIONS }}
            />
            <Stack.Screen
              name="StreetMaps"
              component={StreetMapsScreen}
              options={getHeaderOptions('StreetMaps')}
            />
            <Stack.Screen
              name="Privacy"
              component={PrivacyScreen}
              options={getHeaderOptions('Privacy')}
            />
            <Stack.Screen
              name="Credits"
              component={CreditsScreen}
              options={getHeaderOptions('Credits')}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
