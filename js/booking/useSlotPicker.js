import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useListNextOpeningsQuery, useListSlotsQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {getDateInZone, getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';

const POLLING_INTERVAL_MS = 30000;
const NO_SELECTION = {date: null, slot: null, isRefused: false};

/** Runs a query hook of the `slots` resource, and keeps it current also while live updates are unavailable. */
export function useLiveSlotQuery(useQuery, queryArgument, {skip = false} = {}) {
  const isFocused = useIsFocused();
  const pollingInterval = isFocused ? POLLING_INTERVAL_MS : 0;
  const query = useQuery(queryArgument, {skip, pollingInterval, skipPollingIfUnfocused: true});
  useRefetchOnFocus(query);
  return query;
}

/** Returns the first of `openings` with `optometristId`, or with anyone if that is not set. */
export function findOpening(openings, optometristId) {
  return openings.find((opening) => !optometristId || opening.optometristId === optometristId);
}

function getInitialDate({openings, bookingOpensOn}, {optometristId, fromDate, timeZone}) {
  const opening = findOpening(openings, optometristId);
  const today = getToday(timeZone);
  if (opening) {
    return getDateInZone(opening.startAt, timeZone);
  }
  return fromDate > today && !bookingOpensOn ? fromDate : today;
}

/**
 * The state behind SlotPicker and SlotSummary. It opens on the first date, from `fromDate` on, that has a slot, and
 * starts over when an argument changes. Without `optometristId`, any optometrist qualifies.
 *
 * `slot` is the selection while it is open. Once it is not, `isSlotTaken` is set and only `selectedSlot` keeps it.
 * Call `reportSlotTaken` when the server refuses the selection.
 */
export function useSlotPicker({serviceId, optometristId, excludeAppointmentId, fromDate, skip = false}) {
  const {timeZone} = useSession();
  const visit = {serviceId, optometristId: optometristId ?? undefined, excludeAppointmentId};
  const key = JSON.stringify([visit, fromDate]);
  const [storedSelection, setSelection] = useState({key, ...NO_SELECTION});
  const selection = storedSelection.key === key ? storedSelection : {key, ...NO_SELECTION};
  const isSkipped = skip || !serviceId;

  const openingsQuery = useListNextOpeningsQuery(
    {serviceId, excludeAppointmentId, fromDate},
    {skip: isSkipped || selection.date !== null},
  );
  const initialDate = getInitialDate(openingsQuery.currentData ?? {openings: []}, {optometristId, fromDate, timeZone});
  if (!isSkipped && !selection.date && !openingsQuery.isFetching && !openingsQuery.isUninitialized) {
    // Stored once, so that a later refetch cannot change the date on screen.
    setSelection({...selection, date: initialDate});
  }
  // The likeliest date, by the cached openings if there are any, loads alongside the current openings.
  const requestedDate = selection.date ?? initialDate;
  const slotsQuery = useLiveSlotQuery(useListSlotsQuery, {...visit, date: requestedDate}, {skip: isSkipped});

  const {slots, cutoffBoundary} = slotsQuery.currentData ?? {};
  const selectedSlot = selection.slot;
  const openSlot = slots?.find(({startAt}) => startAt === selectedSlot?.startAt);
  const isSlotTaken = selection.isRefused || Boolean(selectedSlot && slots && !openSlot);
  return {
    visit,
    slotsQuery,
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
