import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StatusBar, View, useColorScheme } from 'react-native';
import { palettes } from '../constants/palette';

const createTheme = name => ({
  name,
  palette: palettes[name],
  variables: vars(palettes[name]),
});

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the colours for SVG and for styles that classes cannot express. */
export function usePalette() {
  return useTheme().palette;
}

/** Supplies the colour classes' variables. Each root, such as a modal, needs one. */
export function ThemeScope({ children }) {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
