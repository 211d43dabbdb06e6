import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useTheme} from '../theme';
import {useFontScale} from './FontScale';

const MAX_INLINE_SCALE = 1.5;

/** A decorative icon, hidden from screen readers. `color` is a key of `theme.colors`. */
export function Icon({name, size = 24, color = 'textSecondary', style}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

/** A small Icon beside text, which grows with the font scale. */
export function InlineIcon({size = 16, ...props}) {
  const scale = Math.min(useFontScale(), MAX_INLINE_SCALE);
  return <Icon size={Math.round(size * scale)} {...props} />;
}
