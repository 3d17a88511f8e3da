import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { colors } from '@core/theme/colors';

import { HeaderTitle } from './HeaderTitle';
import type { RootStackParamList, TabParamList } from './routes';

type TitledScreen = Exclude<keyof RootStackParamList | keyof TabParamList, 'Welcome' | 'Tabs'>;
type HeaderOptions = NativeStackNavigationOptions & BottomTabNavigationOptions;

/** Returns a function that gives the centered header of a screen, in the stack or in the tabs. */
export function useHeaderOptions(): (screenName: TitledScreen) => HeaderOptions {
  const { t } = useTranslation();
  return (screenName) => ({
    title: t(`screens.${screenName}`),
    headerTitle: ({ children }: { children: string }) => <HeaderTitle>{children}</HeaderTitle>,
    headerTitleAlign: 'center',
    headerTintColor: colors.text,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.backgroundTop },
    headerBackButtonDisplayMode: 'minimal',
  });
}
