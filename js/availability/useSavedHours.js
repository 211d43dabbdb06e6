import {useEffect, useEffectEvent} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {mergeWeeklyHours} from './weeklyHours';

/** Makes `form`'s `weeklyHours` follow `savedHours` on every weekday that the user has not edited. */
export function useSavedHours(form, savedHours) {
  const {defaultValues} = useFormState({control: form.control});
  const editedHours = useWatch({control: form.control, name: 'weeklyHours'});

  const applySavedHours = useEffectEvent((newHours) => {
    const mergedHours = mergeWeeklyHours({baseHours: defaultValues.weeklyHours, editedHours, newHours});
    form.resetField('weeklyHours', {defaultValue: newHours});
    form.setValue('weeklyHours', mergedHours, {shouldDirty: true});
  });

  useEffect(() => {
    if (savedHours) {
      applySavedHours(savedHours);
    }
  }, [savedHours]);
}
