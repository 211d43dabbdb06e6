import {View} from 'react-native';
import {createStyles, useTheme} from '../theme';
import {useAnnouncement} from '../utilities/useAnnouncement';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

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
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View
      {...(isError && {role: 'alert', 'aria-live': 'assertive'})}
      style={[styles.notice, {backgroundColor: tones[tone].backgroundColor}, style]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.content}>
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
  content: {flex: 1, paddingVertical: spacing.md},
  action: {justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '40%'},
  actionLabel: {textDecorationLine: 'underline', textAlign: 'right'},
}));
