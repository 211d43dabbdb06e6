import {useFormContext, useFormState} from 'react-hook-form';

/** Returns a function that sets the exam form's `{name: value}` fields. */
export function useSetExamValues() {
  const {setValue, trigger} = useFormContext();
  const {isSubmitted} = useFormState();
  return function setExamValues(values) {
    Object.entries(values).forEach(([name, value]) => setValue(name, value, {shouldDirty: true}));
    // One field can resolve the error of another, so the whole form is validated again.
    if (isSubmitted) {
      trigger();
    }
  };
}
