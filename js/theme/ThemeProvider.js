import {createContext, useContext} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {darkTheme, lightTheme} from './Themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives `getStyles(theme)` as a style sheet, built once per theme. */
export function createStyles(getStyles) {
  const sheetsByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheetsByTheme.has(theme)) {
      sheetsByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return sheetsByTheme.get(theme);
  };
}
