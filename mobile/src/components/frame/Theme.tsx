import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { TextScaleContext, useDeviceTextScale } from '@/hooks/textScale';
import { SchemeContext } from '@/hooks/theme';
import { usePreferences } from '@/stores/preferences';

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
};

export function Theme({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? system : appearance;
  const { page } = PALETTES[scheme];

  // What shows behind the app while it rotates or the keyboard moves.
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  const textScale = useDeviceTextScale();
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: page }}>
          <TextScaleContext value={textScale}>{children}</TextScaleContext>
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}
