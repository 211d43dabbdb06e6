import {Button, Card, Column, Icon, IconButton, Row, Text, Touchable} from '../components';
import {OptometristAvatar} from '../practice/optometrists/OptometristAvatar';
import {createStyles} from '../theme';
import {countMinutesBetween, formatDateTime, getDateInZone, getToday} from '../utilities/DateTime';
import {formatDuration, joinDetails} from '../utilities/Formatting';
import {formatDayDistance} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useCalendarAction} from './calendar/useCalendarAction';
import {useAppointmentActions} from './useAppointmentActions';
import {useAttendanceAction} from './useAttendanceAction';

function Actions({appointment}) {
  const styles = useStyles();
  const {rescheduleProps, cancelProps} = useAppointmentActions(appointment);
  const calendarProps = useCalendarAction(appointment);
  const attendanceProps = useAttendanceAction(appointment);
  return (
    <Row wrap>
      {attendanceProps && <Button compact variant="onPrimary" style={styles.fullWidth} {...attendanceProps} />}
      <Button
        compact
        variant={attendanceProps ? 'onPrimaryTonal' : 'onPrimary'}
        style={styles.button}
        {...rescheduleProps}
      />
      <Row style={styles.cancelGroup}>
        <Button compact variant="onPrimaryTonal" style={styles.button} {...cancelProps} />
        {calendarProps && <IconButton variant="onPrimaryTonal" {...calendarProps} />}
      </Row>
    </Row>
  );
}

export function NextVisitCard({appointment, onPress}) {
  const styles = useStyles();
  const {timeZone} = useSession();
  const {startAt, endAt, status, confirmedAt, serviceName, optometristId, optometristName} = appointment;
  const isBooked = status === 'booked';
  const distance = formatDayDistance(getDateInZone(startAt, timeZone), getToday(timeZone));
  return (
    <Card variant="primary">
      <Touchable onPress={onPress} style={styles.summary}>
        <Column gap="xs">
          <Text variant="label" color="onPrimary">
            {joinDetails(isBooked ? 'Next visit' : 'Checked in', distance, isBooked && confirmedAt && 'Confirmed')}
          </Text>
          <Text variant="headline" color="onPrimary">
            {formatDateTime(startAt, timeZone)}
          </Text>
          <Text color="onPrimary">{joinDetails(serviceName, formatDuration(countMinutesBetween(startAt, endAt)))}</Text>
        </Column>
        <Row gap="md">
          <OptometristAvatar optometristId={optometristId} name={optometristName} size={36} />
          <Text variant="bodyStrong" color="onPrimary" style={styles.name}>
            {optometristName}
          </Text>
          <Icon name="chevron-right" color="onPrimary" />
        </Row>
      </Touchable>
      {isBooked && <Actions appointment={appointment} />}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  summary: {gap: spacing.md},
  name: {flex: 1},
  fullWidth: {width: '100%'},
  button: {flexGrow: 1, flexShrink: 1},
  // The shorter label takes more of the spare room, which evens out the two buttons.
  cancelGroup: {flexGrow: 2, flexShrink: 1},
}));
