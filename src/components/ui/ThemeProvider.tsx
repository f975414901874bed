import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/state/preferencesStore';
import { PALETTES } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeMode = usePreferencesStore((preferences) => preferences.themeMode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
