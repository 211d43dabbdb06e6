import {useEffect, useEffectEvent, useRef} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useLazyGetAvailabilityQuery, useReplaceWeeklyHoursMutation} from '../api/generatedApi';
import {advanceBaseHours, mergeWeeklyHours} from './weeklyHours';

/**
 * Makes `form`'s `weeklyHours` follow `savedHours` on every weekday that the user has not edited.
 * Returns `saveHours(optometristId, weeklyHours)`, which fails once if it would overwrite someone else's change.
 */
export function useSavedHours(form, savedHours) {
  const {defaultValues} = useFormState({control: form.control});
  const editedHours = useWatch({control: form.control, name: 'weeklyHours'});
  const [replaceWeeklyHours] = useReplaceWeeklyHoursMutation();
  const [fetchAvailability] = useLazyGetAvailabilityQuery();
  // The saved hours that the user knows of.
  const baseHoursRef = useRef(savedHours);

  const applySavedHours = useEffectEvent((newHours) => {
    const mergedHours = mergeWeeklyHours({baseHours: defaultValues.weeklyHours, editedHours, newHours});
    baseHoursRef.current = advanceBaseHours({baseHours: baseHoursRef.current, editedHours: mergedHours, newHours});
    form.resetField('weeklyHours', {defaultValue: newHours});
    form.setValue('weeklyHours', mergedHours, {shouldDirty: true});
  });

  useEffect(() => {
    if (savedHours) {
      applySavedHours(savedHours);
    }
  }, [savedHours]);

  return async function saveHours(optometristId, weeklyHours) {
    const weeklyHoursRequest = {weeklyHours, baseWeeklyHours: baseHoursRef.current};
    const result = await replaceWeeklyHours({optometristId, weeklyHoursRequest});
    if (!result.error) {
      baseHoursRef.current = weeklyHours;
    } else if (result.error.code === 'stale_version') {
      const {data} = await fetchAvailability({optometristId});
      baseHoursRef.current = data?.weeklyHours ?? baseHoursRef.current;
    }
    return result;
  };
}
