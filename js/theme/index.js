export {createStyles, ThemeProvider, useTheme} from './ThemeProvider';
export {darkTheme, lightTheme} from './Themes';
export {fonts, MAX_BAR_FONT_SCALE, radius, spacing} from './Tokens';
