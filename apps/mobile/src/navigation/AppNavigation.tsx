import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SheetHost } from '@/components/overlay/SheetHost';
import { useTheme } from '@/theme';
import { LINKING } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function AppNavigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer ref={navigationRef} linking={LINKING} theme={theme}>
      <SheetHost>
        <RootStack />
      </SheetHost>
    </NavigationContainer>
  );
}
