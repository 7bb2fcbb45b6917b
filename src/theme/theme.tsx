import { createContext, type PropsWithChildren, use, useEffect, useMemo } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import { useFlags, useFlagsAreLoaded } from '@/store/flags';
import { type Palette, paletteFor, type Scheme } from './palette';

interface Theme {
  scheme: Scheme;
  palette: Palette;
}

const ThemeContext = createContext<Theme>({ scheme: 'dark', palette: paletteFor('dark', 'amber') });

export function ThemeProvider({ children }: PropsWithChildren) {
  const { theme: chosen, accent } = useFlags((flags) => flags.appearance);
  const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const theme = useMemo(() => ({ scheme, palette: paletteFor(scheme, accent) }), [scheme, accent]);

  // A phone's own dialogs and bars follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  // Drawing anything before the choice is known would flash the wrong colours.
  return useFlagsAreLoaded() && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook for a component's styles. They are built once a palette, not once a render. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles) {
  const built = new WeakMap<Palette, Styles>();
  return function useStyles(): Styles {
    const { palette } = useTheme();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}
