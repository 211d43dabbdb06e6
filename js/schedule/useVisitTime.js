import {useState} from 'react';
import {useSlotPicker} from '../booking/useSlotPicker';
import {createInstant, getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {useNow} from './useNow';

const STEP_MS = 5 * 60 * 1000;
const DEFAULT_TIME = '09:00';

function floorToStep(epochMs) {
  return new Date(Math.floor(epochMs / STEP_MS) * STEP_MS).toISOString();
}

/**
 * The state behind VisitTimePicker. Its `mode` is 'slot' (an open slot), 'exact' (any five minutes) or 'now'.
 * It starts in 'exact' given `initialStartAt`. `sentStartAt` is the time of a booking that was sent and not refused.
 * The other arguments are those of `useSlotPicker`.
 */
export function useVisitTime({initialStartAt, sentStartAt, ...slotArguments}) {
  const {timeZone} = useSession();
  const [mode, setMode] = useState(initialStartAt ? 'exact' : 'slot');
  const [exactStartAt, setExactStartAt] = useState(initialStartAt);
  const picker = useSlotPicker({...slotArguments, skip: mode !== 'slot'});

  // 'now' follows the clock until it is sent, since a retry must repeat the same request.
  const currentStep = floorToStep(useNow());
  if (mode === 'now' && currentStep > exactStartAt && exactStartAt !== sentStartAt) {
    setExactStartAt(currentStep);
  }

  function selectMode(newMode) {
    if (newMode === 'now') {
      setExactStartAt(floorToStep(Date.now()));
    } else if (mode === 'slot') {
      const date = picker.date ?? slotArguments.fromDate ?? getToday(timeZone);
      setExactStartAt(picker.slot?.startAt ?? createInstant(date, DEFAULT_TIME, timeZone));
    }
    setMode(newMode);
  }

  /** Takes and returns a mutation's `result`. A taken slot is shown by the picker; an exact time was never offered. */
  function explainRefusal(result) {
    if (result?.error?.code !== 'slot_taken') {
      return result;
    }
    if (mode === 'slot') {
      picker.reportSlotTaken();
      return undefined;
    }
    return {error: {...result.error, message: 'That overlaps another visit. Choose another time or optometrist.'}};
  }

  // The slot can be missing because that very booking fills it, and only a retry can tell.
  const isSlotSent = Boolean(sentStartAt) && picker.selectedSlot?.startAt === sentStartAt;
  const isSlotTaken = mode === 'slot' && picker.isSlotTaken && !isSlotSent;
  const slotStartAt = isSlotTaken ? undefined : picker.selectedSlot?.startAt;
  const startAt = mode === 'slot' ? slotStartAt : exactStartAt;
  return {mode, selectMode, picker, isSlotTaken, startAt, setExactStartAt, explainRefusal};
}
