import {APPOINTMENT_STATUSES, Icon, Row, Text, Touchable} from '../../components';
import {createStyles, useTheme} from '../../theme';
import {describeVisit} from '../visitText';

const GAP = 2;

export function VisitBlock({visit, frame, laneIndex, laneCount, timeZone, onPress}) {
  const {tones} = useTheme();
  const styles = useStyles();
  const {label, tone, icon} = APPOINTMENT_STATUSES[visit.status];
  const placement = {
    top: frame.top + GAP / 2,
    height: frame.height - GAP,
    left: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount}%`,
    backgroundColor: tones[tone].backgroundColor,
    borderLeftColor: tones[tone].color,
  };
  return (
    <Touchable aria-label={describeVisit(visit, timeZone)} onPress={onPress} style={[styles.block, placement]}>
      <Text variant="label" numberOfLines={1}>
        {visit.patientName}
      </Text>
      <Row gap="xs">
        <Icon name={icon} size={14} color={tone} />
        <Text variant="caption" color={tone} numberOfLines={1} style={styles.detail}>
          {visit.status === 'booked' ? visit.serviceName : label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({radius, spacing}) => ({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingTop: 5,
    borderLeftWidth: 4,
    borderRadius: radius.sm,
  },
  detail: {flexShrink: 1},
}));
