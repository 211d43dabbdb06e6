import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useTheme} from '../theme';

/** A decorative icon, hidden from screen readers. `color` is a key of `theme.colors`. */
export function Icon({name, size = 24, color = 'textSecondary', style}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
