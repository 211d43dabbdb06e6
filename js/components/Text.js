import {Text as NativeText} from 'react-native';
import {createStyles, useTheme} from '../theme';
import {useMaxFontScale} from './FontScale';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** `variant` is a key of `theme.typography`; `color` is a key of `theme.colors`. */
export function Text({variant = 'body', color, align, tabular = false, style, ...props}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[styles[variant], {color: colors[colorName], textAlign: align}, tabular && styles.tabular, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({typography}) => ({...typography, tabular: {fontVariant: ['tabular-nums']}}));
