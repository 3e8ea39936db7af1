import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light } from './palettes';
import useOnPaper from './useOnPaper';

const WIDE_FROM = 1024;

const figures = { fontVariant: ['tabular-nums'] };
const metrics = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { field: 8, tile: 12, card: 16, pill: 20, banner: 28 },
  touch: 44,
  hairline: StyleSheet.hairlineWidth,
  type: {
    hero: { fontSize: 28, lineHeight: 34, fontWeight: '800', ...figures },
    figure: { fontSize: 22, lineHeight: 28, fontWeight: '800', ...figures },
    title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
    strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
    body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
    label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    caption: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  },
};

const themes = {
  light: { ...metrics, ...light, dark: false },
  dark: { ...metrics, ...dark, dark: true },
};

const Theme = createContext(themes.light);
const Wide = createContext(false);

// The one listener to the system's scheme and the window. One for each widget slowed every screen.
export function ThemeProvider({ children }) {
  const onPaper = useOnPaper();
  const theme =
    useColorScheme() === 'dark' && !onPaper ? themes.dark : themes.light;
  const wide = useWindowDimensions().width >= WIDE_FROM;
  return (
    <Theme value={theme}>
      <Wide value={wide}>{children}</Wide>
    </Theme>
  );
}

export const useTheme = () => useContext(Theme);
export const useWide = () => useContext(Wide);

export function makeStyles(factory) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(factory(theme)));
    }
    return sheets.get(theme);
  };
}

export const inkOf = (theme, tone) =>
  theme.tones[tone]?.text ?? theme.colors[tone];

export function progressTone(percent) {
  if (percent < 60) {
    return 'danger';
  }
  return percent < 80 ? 'warning' : 'success';
}
