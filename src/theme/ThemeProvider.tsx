import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { useAppSelector } from '../store/hooks';
import { createColors, type Colors } from './colors';
import { fonts } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

function createPaperTheme({ isDark, colors }: Theme, inverse: Colors): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.body, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accentText,
      background: colors.surface,
      surface: colors.surface,
      surfaceVariant: colors.raised,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      error: colors.due,
      inverseSurface: inverse.raised,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accentText,
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const accent = useAppSelector((state) => state.preferences.accent);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(() => ({ isDark, colors: createColors(isDark, accent) }), [isDark, accent]);
  const paperTheme = useMemo(
    () => createPaperTheme(theme, createColors(!theme.isDark, accent)),
    [theme, accent],
  );

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.ground);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
