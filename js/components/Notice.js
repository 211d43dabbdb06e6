import {View} from 'react-native';
import {createStyles, useTheme} from '../theme';
import {useAnnouncement} from '../utilities/useAnnouncement';
import {useFontScale} from './FontScale';
import {InlineIcon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

// With less room for the text than this, times the font scale, the action moves under it.
const MIN_CONTENT_WIDTH = 160;
const TONE_ICONS = {error: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline'};

/** A tinted callout. `action` is `{label, onPress}`. Screen readers announce the 'error' tone when it appears. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  title,
  message,
  action,
  style,
}) {
  const {tones} = useTheme();
  const styles = useStyles();
  const fontScale = useFontScale();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View
      {...(isError && {role: 'alert', 'aria-live': 'assertive'})}
      style={[styles.notice, {backgroundColor: tones[tone].backgroundColor}, style]}
    >
      <InlineIcon name={icon} size={18} color={tone} />
      <View style={styles.body}>
        <View style={[styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}]}>
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'secondary' : 'label'} color={tone}>
            {message}
          </Text>
        </View>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({radius, sizes, spacing}) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  content: {flexGrow: 1, flexShrink: 1},
  // The negative margin extends the touch target into the body's padding.
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.sm,
  },
  actionLabel: {textDecorationLine: 'underline', textAlign: 'right'},
}));
