import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useListSlotsQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';

const POLLING_INTERVAL_MS = 30000;
const NO_SELECTION = {date: null, initialSlotList: null, slot: null, isRefused: false};

/** Runs a query hook of the `slots` resource, and keeps it current also while live updates are unavailable. */
export function useLiveSlotQuery(useQuery, queryArgument, {skip = false} = {}) {
  const isFocused = useIsFocused();
  const pollingInterval = isFocused ? POLLING_INTERVAL_MS : 0;
  const query = useQuery(queryArgument, {skip, pollingInterval, skipPollingIfUnfocused: true});
  useRefetchOnFocus(query);
  return query;
}

/** Loads the first date, from `fromDate` on, that has a slot, together with its slots. */
export function useFirstSlotsQuery({serviceId, optometristId, excludeAppointmentId, fromDate}, {skip}) {
  const today = getToday(useSession().timeZone);
  const visit = {serviceId, optometristId, excludeAppointmentId};
  const date = fromDate > today ? fromDate : today;
  return useLiveSlotQuery(useListSlotsQuery, {...visit, date, findFirstOpenDate: true}, {skip});
}

/**
 * The state behind SlotPicker and SlotSummary. It opens on the first date, from `fromDate` on, that has a slot, and
 * starts over when an argument changes. Without `optometristId`, any optometrist qualifies.
 *
 * `slot` is the selection while it is open. Once it is not, `isSlotTaken` is set and only `selectedSlot` keeps it.
 * Call `reportSlotTaken` when the server refuses the selection.
 */
export function useSlotPicker({serviceId, optometristId, excludeAppointmentId, fromDate, skip = false}) {
  const visit = {serviceId, optometristId: optometristId ?? undefined, excludeAppointmentId};
  const key = JSON.stringify([visit, fromDate]);
  const [storedSelection, setSelection] = useState({key, ...NO_SELECTION});
  const selection = storedSelection.key === key ? storedSelection : {key, ...NO_SELECTION};
  const isSkipped = skip || !serviceId;

  const firstSlotsQuery = useFirstSlotsQuery({...visit, fromDate}, {skip: isSkipped || selection.date !== null});
  if (!isSkipped && !selection.date && firstSlotsQuery.currentData && !firstSlotsQuery.isFetching) {
    // Stored once, so that a later refetch cannot change the date on screen.
    setSelection({...selection, date: firstSlotsQuery.currentData.date, initialSlotList: firstSlotsQuery.currentData});
  }
  const dateQuery = useLiveSlotQuery(
    useListSlotsQuery,
    {...visit, date: selection.date},
    {skip: isSkipped || selection.date === null},
  );
  // The initial slots are shown only until the date's own query, which keeps them current, has a result or fails.
  if (selection.initialSlotList && (dateQuery.currentData || dateQuery.error) && !dateQuery.isFetching) {
    setSelection({...selection, initialSlotList: null});
  }
  const slotsQuery = selection.date
    ? {...dateQuery, currentData: selection.initialSlotList ?? dateQuery.currentData}
    : {...firstSlotsQuery, currentData: undefined};

  const {slots, cutoffBoundary} = slotsQuery.currentData ?? {};
  const selectedSlot = selection.slot;
  const openSlot = slots?.find(({startAt}) => startAt === selectedSlot?.startAt);
  const isSlotTaken = selection.isRefused || Boolean(selectedSlot && slots && !openSlot);
  return {
    visit,
    slotsQuery,
    fromDate,
    date: selection.date,
    selectedSlot: openSlot ?? selectedSlot,
    slot: isSlotTaken ? null : (openSlot ?? selectedSlot),
    isSlotTaken,
    isInsideCutoff: Boolean(openSlot) && Date.parse(openSlot.startAt) <= Date.parse(cutoffBoundary),
    selectDate: (date) => date !== selection.date && setSelection({key, ...NO_SELECTION, date}),
    selectSlot: (slot) => setSelection({...selection, slot, isRefused: false}),
    reportSlotTaken: () => setSelection({...selection, slot: null, isRefused: true}),
  };
}
