import {View} from 'react-native';
import {createStyles} from '../theme';
import {Rings} from './Brand';
import {Touchable} from './Touchable';

/** The 'primary' variant is filled and decorated with rings; its text takes the colour 'onPrimary'. */
export function Card({variant = 'surface', padded = true, onPress, style, children, ...props}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], padded && styles.padded, style]}
      {...(onPress && {onPress})}
      {...props}
    >
      {variant === 'primary' && <Rings />}
      {children}
    </Container>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  card: {borderRadius: radius.card, overflow: 'hidden'},
  surface: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider},
  primary: {backgroundColor: colors.primary},
  padded: {padding: spacing.lg, gap: spacing.md},
}));
