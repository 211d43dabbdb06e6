import {useWindowDimensions, View} from 'react-native';
import {createStyles} from '../theme';
import {Avatar} from './Avatar';
import {Button} from './Button';
import {Text} from './Text';

// In a shorter window, divided by the font scale, the rings would push the action out of view.
const MIN_HEIGHT_FOR_RINGS = 700;
// Times the font scale. Centred lines that span the screen leave single words on the last one.
const MAX_TEXT_WIDTH = 300;

/** `action` and `secondaryAction` hold the props of a Button. `compact` omits the rings, for use inside a card or a sheet. */
export function EmptyState({
  icon = 'eye-outline',
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const hasRings = !compact && height / fontScale >= MIN_HEIGHT_FOR_RINGS;
  const textStyle = {maxWidth: MAX_TEXT_WIDTH * fontScale};
  return (
    <View style={[styles.container, !compact && styles.fullHeight, hasRings && styles.raised]}>
      {!hasRings ? (
        <Avatar icon={icon} tone={tone} size={56} />
      ) : (
        <View style={styles.outerRing}>
          <View style={[styles.innerRing, tone === 'primary' && styles.accentRing]} />
          <Avatar icon={icon} tone={tone} size={96} />
        </View>
      )}
      <Text variant={compact ? 'rowTitle' : 'section'} role="heading" aria-level={2} align="center" style={textStyle}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={textStyle}>
          {message}
        </Text>
      ) : null}
      {action ? <Button style={styles.action} {...action} /> : null}
      {secondaryAction ? <Button variant="text" {...secondaryAction} /> : null}
    </View>
  );
}

export function ErrorState({error, onRetry, title = 'Couldn’t load this', compact}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="neutral"
      title={title}
      message={error?.message ?? 'Something went wrong.'}
      action={onRetry && {label: 'Try again', icon: 'refresh', variant: 'tonal', onPress: onRetry}}
      compact={compact}
    />
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  container: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg},
  fullHeight: {flexGrow: 1},
  raised: {paddingBottom: 2 * spacing.xxl},
  outerRing: {
    width: 178,
    height: 178,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  innerRing: {
    position: 'absolute',
    width: 138,
    height: 138,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  accentRing: {borderColor: colors.accent, opacity: 0.4},
  action: {minWidth: 220, maxWidth: '100%', marginTop: spacing.lg, paddingHorizontal: spacing.xl},
}));
