export {createStyles, ThemeProvider, useTheme} from './ThemeProvider';
export {darkTheme, lightTheme} from './Themes';
export {fonts, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE_WITH_AVATAR, radius, spacing} from './Tokens';
