import {useState} from 'react';
import {useListNextOpeningsQuery, useListSlotDaysQuery} from '../api/generatedApi';
import {Card, DatePicker, EmptyState, getCalendarRange, InlineIcon, QueryState, Row, Text} from '../components';
import {createStyles} from '../theme';
import {formatRelativeDateTime, getDateInZone, getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {getTimeZoneCity} from '../utilities/TimeZones';
import {SlotGrid, SlotGridSkeleton} from './SlotGrid';
import {useLiveSlotQuery} from './useSlotPicker';

function EmptyDay({picker}) {
  const {timeZone} = useSession();
  const {currentData} = useLiveSlotQuery(useListNextOpeningsQuery, {...picker.visit, fromDate: picker.date});
  const opening = currentData?.openings[0];
  return (
    <EmptyState
      compact
      icon="calendar-blank-outline"
      title="No open times on this day"
      message={
        currentData && !opening ? 'Nothing is open later either. Try an earlier day or another optometrist.' : null
      }
      action={
        opening && {
          label: `Next opening ${formatRelativeDateTime(opening.startAt, timeZone)}`,
          variant: 'tonal',
          onPress: () => picker.selectDate(getDateInZone(opening.startAt, timeZone)),
        }
      }
    />
  );
}

/** The calendar and the open times of `picker`, a `useSlotPicker` result. Put a SlotSummary in the screen's footer. */
export function SlotPicker({picker}) {
  const styles = useStyles();
  const {timeZone, isStaff} = useSession();
  const today = getToday(timeZone);
  // A reported range holds for the date that was selected then. Until there is a date, the likeliest month loads.
  const [paging, setPaging] = useState(null);
  const isPaged = picker.date && paging?.date === picker.date;
  const range = isPaged ? paging.range : getCalendarRange(picker.date ?? picker.fromDate ?? today);
  const daysQuery = useLiveSlotQuery(
    useListSlotDaysQuery,
    {...picker.visit, ...range},
    {skip: !picker.visit.serviceId},
  );
  const openDates = daysQuery.currentData?.dates;

  return (
    <>
      <Card padded={false} style={styles.calendar}>
        <DatePicker
          value={picker.date}
          initialDate={picker.fromDate}
          onChange={picker.selectDate}
          onRangeChange={(visibleRange) => setPaging({date: picker.date, range: visibleRange})}
          today={today}
          minDate={today}
          // The same for every range, so the previous response serves while the next one loads.
          maxDate={daysQuery.data?.lastBookableDate ?? undefined}
          markedDates={openDates}
          markedLabel="has openings"
          // Staff can book outside working hours.
          disableUnmarked={Boolean(openDates) && !isStaff}
        />
      </Card>
      <QueryState
        compact
        query={picker.slotsQuery}
        skeleton={<SlotGridSkeleton />}
        isEmpty={({slots}) => slots.length === 0}
        empty={<EmptyDay picker={picker} />}
      >
        {({slots}) => <SlotGrid slots={slots} value={picker.slot} onChange={picker.selectSlot} />}
      </QueryState>
      <Row gap="xs">
        <InlineIcon name="earth" />
        <Text variant="secondary" style={styles.zoneNote}>
          Times are in the practice’s time zone ({getTimeZoneCity(timeZone)})
        </Text>
      </Row>
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  calendar: {paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
  zoneNote: {flexShrink: 1},
}));
