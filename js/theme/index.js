export {createStyles, ThemeProvider, useTheme} from './ThemeProvider';
export {darkTheme, lightTheme} from './Themes';
export {fonts, radius, sizes, spacing, typography} from './Tokens';
