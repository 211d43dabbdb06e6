import {View} from 'react-native';
import {createStyles, useTheme} from '../theme';
import {InlineIcon} from './Icon';
import {Text} from './Text';

export const APPOINTMENT_STATUSES = {
  booked: {label: 'Booked', tone: 'info', icon: 'calendar-check-outline'},
  checked_in: {label: 'Checked in', tone: 'warning', icon: 'account-clock'},
  completed: {label: 'Completed', tone: 'success', icon: 'check'},
  no_show: {label: 'No-show', tone: 'error', icon: 'close'},
  cancelled: {label: 'Cancelled', tone: 'neutral', icon: 'cancel'},
};

/** A read-only pill. `tone` is a key of `theme.tones`. */
export function Chip({label, icon, tone = 'neutral', style}) {
  const {tones} = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.chip, {backgroundColor: tones[tone].backgroundColor}, style]}>
      {icon ? <InlineIcon name={icon} color={tone} /> : null}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge({status, showIcon = false}) {
  const {label, tone, icon} = APPOINTMENT_STATUSES[status];
  return <Chip label={label} tone={tone} icon={showIcon ? icon : undefined} />;
}

const useStyles = createStyles(({radius, spacing}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.day,
  },
  label: {flexShrink: 1},
}));
