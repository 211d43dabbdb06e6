import {useContext} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStyles, useTheme} from '../theme';
import {useConnection} from '../utilities/ConnectionContext';
import {usePendingCallback} from '../utilities/usePendingCallback';
import {useFontScale} from './FontScale';
import {Icon} from './Icon';
import {IsConfirmingContext} from './IsConfirmingContext';
import {Text} from './Text';
import {Touchable} from './Touchable';

// Above this scale a label needs the icon's room, and an icon would stand apart from a wrapped label.
const MAX_FONT_SCALE_WITH_ICON = 1.5;

const DISABLED_FILLED = {color: 'textDisabled', fill: 'neutralTint'};
const DISABLED_TEXT = {color: 'textDisabled'};
const DISABLED_ON_PRIMARY = {color: 'onPrimary', fill: 'onPrimaryTint', opacity: 0.55};

const VARIANTS = {
  primary: {color: 'onPrimary', fill: 'primary', disabled: DISABLED_FILLED},
  tonal: {color: 'primary', fill: 'primaryTint', disabled: DISABLED_FILLED},
  text: {color: 'primary', disabled: DISABLED_TEXT},
  plain: {color: 'text', disabled: DISABLED_TEXT},
  destructive: {color: 'error', disabled: DISABLED_TEXT},
  destructiveFilled: {color: 'surface', fill: 'error', disabled: DISABLED_FILLED},
  onPrimary: {color: 'primary', fill: 'onPrimary', disabled: DISABLED_ON_PRIMARY},
  onPrimaryTonal: {color: 'onPrimary', fill: 'onPrimaryTint', disabled: DISABLED_ON_PRIMARY},
};

function useButton({variant, onPress, busy = false, disabled = false, requiresConnection = false, ...otherProps}) {
  const {colors} = useTheme();
  const {isOffline} = useConnection();
  const [handlePress, isPending] = usePendingCallback(onPress);
  const isBusy = busy || isPending;
  // Behind a question, `onPress` waits for the user and nothing is in progress yet.
  const isConfirming = useContext(IsConfirmingContext);
  const isDisabled = disabled || (requiresConnection && isOffline);
  const {color, fill, opacity} = isDisabled ? VARIANTS[variant].disabled : VARIANTS[variant];
  return {
    color,
    fillStyle: {backgroundColor: colors[fill], opacity},
    spinner: isBusy && !isConfirming ? <ActivityIndicator aria-hidden color={colors[color]} /> : null,
    touchableProps: {onPress: () => handlePress(), disabled: isDisabled || isBusy, 'aria-busy': isBusy, ...otherProps},
  };
}

/** Busy, and not pressable, while a promise returned by `onPress` is pending. */
export function Button({label, icon, variant = 'primary', compact = false, style, ...props}) {
  const styles = useStyles();
  const {color, fillStyle, spinner, touchableProps} = useButton({variant, ...props});
  const hasIcon = useFontScale() <= MAX_FONT_SCALE_WITH_ICON && Boolean(icon);
  const isInline = compact && !VARIANTS[variant].fill;
  const isProminent = variant === 'primary' && !compact;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, compact && styles.compact, isInline && styles.inline, fillStyle, style]}
      {...touchableProps}
    >
      {spinner ?? (hasIcon ? <Icon name={icon} size={compact ? 20 : 24} color={color} /> : null)}
      <Text variant={isProminent ? 'rowTitle' : 'bodyStrong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers and not drawn. */
export function IconButton({label, icon, variant = 'plain', style, ...props}) {
  const styles = useStyles();
  const {color, fillStyle, spinner, touchableProps} = useButton({variant, ...props});
  return (
    <Touchable aria-label={label} style={[styles.iconButton, fillStyle, style]} {...touchableProps}>
      {spinner ?? <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({radius, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
  },
  compact: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md},
  inline: {paddingHorizontal: 0},
  label: {flexShrink: 1},
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
