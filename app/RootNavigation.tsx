import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'nativewind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/useStore';
import { useThemeColors } from '@/hooks/useThemeColors';
import { selectActiveProperty } from '@/store/properties/propertySelectors';
import { selectNavigationPhase } from './navigationPhase';
import { StackNavigator } from './StackNavigator';

export function RootNavigation(): ReactElement {
  const { t } = useTranslation();
  const phase = useAppSelector(selectNavigationPhase);
  const activePropertyId = useAppSelector((state) => selectActiveProperty(state)?.id);
  const { background, surface, text, border, primary, danger } = useThemeColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useColorScheme().colorScheme === 'dark',
    colors: { background, card: surface, text, border, primary, notification: danger },
  };

  // The key discards every open screen when the phase or the property changes, so none outlives its data.
  return (
    <NavigationContainer
      key={`${phase}:${activePropertyId}`}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <StackNavigator phase={phase} />
    </NavigationContainer>
  );
}
