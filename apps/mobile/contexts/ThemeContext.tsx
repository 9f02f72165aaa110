import { type ColorScheme, type Palette, palettes } from '@headgate/theme';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

const APPEARANCE_KEY = 'headgate.appearance';

export const appearances = ['system', 'light', 'dark'] as const;
type Appearance = (typeof appearances)[number];

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance>('system');
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void AsyncStorage.getItem(APPEARANCE_KEY).then((stored) =>
      setAppearance(appearances.find((item) => item === stored) ?? 'system'),
    );
  }, []);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].background), [scheme]);

  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: palettes[scheme],
      appearance,
      setAppearance(newAppearance) {
        setAppearance(newAppearance);
        void AsyncStorage.setItem(APPEARANCE_KEY, newAppearance);
      },
    }),
    [scheme, appearance],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Renders `children` in a fixed scheme, for surfaces that look the same in both themes. */
export function FixedScheme({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
  const theme = useTheme();
  const fixedTheme = useMemo(() => ({ ...theme, scheme, colors: palettes[scheme] }), [theme, scheme]);
  return <ThemeContext value={fixedTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

/** Returns a hook that yields the current theme's style sheet. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
