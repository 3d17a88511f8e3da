import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from '@/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/platform/Services';
import { fontFamilies } from '@core/theme/typography';

const FONTS = {
  [fontFamilies.title]: Oswald_600SemiBold,
  [fontFamilies.body]: Archivo_400Regular,
  [fontFamilies.bodyStrong]: Archivo_600SemiBold,
  [fontFamilies.number]: IBMPlexMono_500Medium,
  ...Feather.font,
  ...MaterialCommunityIcons.font,
};

// RootNavigator or CrashFallback hides the splash screen once it has rendered.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // After a font error the app remains usable in the system fonts.
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
