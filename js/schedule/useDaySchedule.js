import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {combineQueries} from '../api/combineQueries';
import {useGetScheduleQuery, useGetScheduleWeekQuery, useListAppointmentsQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {getWeekStart} from '../utilities/PlainDate';

// The fallback for live events.
export const POLLING_INTERVAL_MS = 30 * 1000;

const isInUse = (column) => column.working.length > 0 || column.visits.length > 0;

/** Gives each column its visits, and moves the optometrists who are not in that day to the end. */
function buildDay(schedule, appointments) {
  const optometristIds = new Set(schedule.columns.map((column) => column.optometristId));
  const allVisits = appointments.filter((visit) => optometristIds.has(visit.optometristId));
  const visits = allVisits.filter((visit) => visit.status !== 'cancelled');
  const columns = schedule.columns
    .map((column) => ({...column, visits: visits.filter((visit) => visit.optometristId === column.optometristId)}))
    .filter((column) => column.active || column.visits.length > 0);
  return {
    columns: [...columns.filter(isInUse), ...columns.filter((column) => !isInUse(column))],
    allVisits,
    visits,
    cancelledVisits: allVisits.filter((visit) => visit.status === 'cancelled'),
  };
}

/** Loads `date` with parallel requests. Returns them as one query for QueryState, plus the week's `datesWithVisits`. */
export function useDaySchedule(date) {
  const options = {pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true};
  const scheduleQuery = useGetScheduleQuery({date}, options);
  const appointmentsQuery = useListAppointmentsQuery({date}, options);
  const weekQuery = useGetScheduleWeekQuery({startDate: getWeekStart(date)}, options);
  useRefetchOnFocus(scheduleQuery);
  useRefetchOnFocus(appointmentsQuery);

  const schedule = scheduleQuery.currentData;
  const appointments = appointmentsQuery.currentData;
  const day = useMemo(
    () => schedule && appointments && buildDay(schedule, appointments.results),
    [schedule, appointments],
  );

  return {
    ...combineQueries([scheduleQuery, appointmentsQuery]),
    currentData: day,
    datesWithVisits: weekQuery.currentData?.dates,
  };
}
