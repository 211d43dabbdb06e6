import {useWindowDimensions} from 'react-native';
import {APPOINTMENT_STATUSES, Icon, Row, Text, Touchable} from '../../components';
import {createStyles, useTheme} from '../../theme';
import {getAttendance} from '../attendance';
import {describeVisit} from '../visitText';

const GAP = 2;
// The heights, at a font scale of 1, from which the name and then the detail have room for a second line.
const MIN_HEIGHT_FOR_THREE_LINES = 62;
const MIN_HEIGHT_FOR_FOUR_LINES = 80;

export function VisitBlock({visit, frame, laneIndex, laneCount, timeZone, onPress}) {
  const {tones} = useTheme();
  const styles = useStyles();
  const textHeight = frame.height / useWindowDimensions().fontScale;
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
      <Text variant="label" numberOfLines={textHeight >= MIN_HEIGHT_FOR_THREE_LINES ? 2 : 1}>
        {visit.patientName}
      </Text>
      <Row gap="xs" align="flex-start">
        <Icon name={getAttendance(visit)?.icon ?? icon} size={14} color={tone} style={styles.icon} />
        <Text
          variant="caption"
          color={tone}
          numberOfLines={textHeight >= MIN_HEIGHT_FOR_FOUR_LINES ? 2 : 1}
          style={styles.detail}
        >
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
  icon: {marginTop: 2},
  detail: {flexShrink: 1},
}));
