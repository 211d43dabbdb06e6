import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Column, EmptyState, hasQueryFailed, IconButton, QueryState, Row, Screen, Skeleton} from '../components';
import {createStyles} from '../theme';
import {getDateInZone} from '../utilities/DateTime';
import {capitalizeText, formatCount, joinDetails} from '../utilities/Formatting';
import {countDaysBetween, formatDateAs, formatRelativeDay, formatWeekdayDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {AppointmentSheet} from './AppointmentSheet';
import {DayList} from './DayList';
import {CalendarButton, SwipeableWeek} from './DaySelector';
import {Timeline} from './timeline/Timeline';
import {useDaySchedule} from './useDaySchedule';
import {useNow} from './useNow';
import {VisitListBar} from './VisitListBar';

const MAX_TIMELINE_FONT_SCALE = 1.35;
const SKELETON_COLUMNS = [
  [64, 64, 96, 64],
  [96, 64, 128],
];

function formatTitle(date, today) {
  const isAdjacent = Math.abs(countDaysBetween(today, date)) <= 1;
  return isAdjacent ? capitalizeText(formatRelativeDay(date, today)) : formatDateAs(date, 'dddd');
}

function formatSummary(date, today, visits) {
  const waitingCount = visits?.filter((visit) => visit.status === 'checked_in').length;
  const year = formatDateAs(date, 'YYYY');
  return joinDetails(
    formatWeekdayDate(date) + (today.startsWith(year) ? '' : `, ${year}`),
    visits && (visits.length > 0 ? formatCount(visits.length, 'visit') : 'No visits'),
    waitingCount && `${waitingCount}\u00a0waiting`,
  );
}

function TimelineSkeleton() {
  const styles = useStyles();
  return (
    <Row align="flex-start" style={styles.skeleton}>
      {SKELETON_COLUMNS.map((heights, columnIndex) => (
        <Column key={columnIndex} flex={1} gap="sm">
          <Skeleton width="70%" height={28} />
          {heights.map((height, index) => (
            <Skeleton key={index} height={height} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

export function ScheduleScreen({navigation}) {
  const {timeZone, isAdmin} = useSession();
  const {fontScale} = useWindowDimensions();
  const now = useNow();
  const today = getDateInZone(now, timeZone);
  // Null follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const [openVisitId, setOpenVisitId] = useState(null);
  const date = selectedDate ?? today;
  const query = useDaySchedule(date);
  const day = query.currentData;
  const openVisit = day?.allVisits.find((visit) => visit.id === openVisitId);
  // The day scrolls by itself. The error and empty states do not, and overflow at large text.
  const showsMessage = hasQueryFailed(query) || day?.columns.length === 0;
  const Day = fontScale > MAX_TIMELINE_FONT_SCALE ? DayList : Timeline;

  const showVisit = useCallback((visit) => setOpenVisitId(visit.id), []);
  const startBooking = useCallback((params) => navigation.navigate('StaffBooking', params), [navigation]);
  const selectDate = useCallback(
    (newDate) => {
      setOpenVisitId(null);
      setSelectedDate(newDate === today ? null : newDate);
    },
    [today],
  );

  function openAvailability(optometristId) {
    return isAdmin ? navigation.navigate('Availability', {optometristId}) : navigation.navigate('AvailabilityTab');
  }

  const emptyState = isAdmin ? (
    <EmptyState
      icon="calendar-month-outline"
      title="Set up your schedule"
      message="Add a service and an optometrist with working hours. Their day then appears here."
      action={{label: 'Set up the practice', onPress: () => navigation.navigate('PracticeTab')}}
    />
  ) : (
    <EmptyState
      icon="calendar-month-outline"
      title="Your profile is inactive"
      message="Ask an admin to activate it so that you can be booked."
    />
  );

  return (
    <Screen
      large
      scroll={showsMessage}
      title={formatTitle(date, today)}
      subtitle={formatSummary(date, today, day?.visits)}
      action={
        <Row gap="none">
          <CalendarButton date={date} today={today} onChange={selectDate} />
          <IconButton
            variant="primary"
            icon="plus"
            label="Book a visit"
            requiresConnection
            disabled={day?.columns.length === 0}
            onPress={() => startBooking({date})}
          />
        </Row>
      }
      header={<SwipeableWeek date={date} today={today} datesWithVisits={query.datesWithVisits} onChange={selectDate} />}
    >
      <QueryState
        query={query}
        skeleton={<TimelineSkeleton />}
        empty={emptyState}
        isEmpty={({columns}) => columns.length === 0}
      >
        {({columns, visits, cancelledVisits}) => (
          <>
            <Day
              key={date}
              {...{date, timeZone, now, columns}}
              onOpenVisit={showVisit}
              onBook={startBooking}
              onOpenAvailability={openAvailability}
              onRefresh={query.refetch}
            />
            <VisitListBar visits={visits} cancelledVisits={cancelledVisits} onOpenVisit={showVisit} />
          </>
        )}
      </QueryState>
      {openVisit && <AppointmentSheet appointment={openVisit} onClose={() => setOpenVisitId(null)} />}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({skeleton: {padding: spacing.lg, paddingLeft: 52}}));
