import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {usePendingCallback} from '../utilities/usePendingCallback';
import {useSnackbar} from './Snackbar';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

/** `useForm` validated by the zod `schema`. When `options.values` changes after a refetch, edited fields keep their input. */
export function useSchemaForm(schema, defaultValues, options) {
  const resetOptions = {keepDirtyValues: Boolean(options?.values)};
  return useForm({resolver: zodResolver(schema), defaultValues, resetOptions, ...options});
}

/** Returns the form field for the server's `path`. An item of a list of strings belongs to the list's field. */
function findFieldName(form, path) {
  const name = path.replace(/\.\d+$/, '');
  return form.getValues(name) === undefined ? null : name;
}

function showServerError(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).map(([path, message]) => ({
    name: findFieldName(form, path),
    message,
  }));
  fieldErrors
    .filter(({name}) => name)
    .forEach(({name, message}, index) => form.setError(name, {type: 'server', message}, {shouldFocus: index === 0}));

  const otherMessages =
    fieldErrors.length > 0
      ? fieldErrors.filter(({name}) => !name).map(({message}) => message)
      : [error.message ?? FALLBACK_MESSAGE];
  if (otherMessages.length > 0) {
    form.setError('root.server', {type: 'server', message: otherMessages.join(' ')});
  }
}

/**
 * Returns a submit handler that validates `form` and awaits `save(values)`, which returns an RTK Query mutation's
 * promise (not unwrapped), or nothing to cancel. A failure is shown in the form, unless `onError(error)` returns true.
 */
export function useSubmit(form, save, {successMessage, onSuccess, onError} = {}) {
  const showSnackbar = useSnackbar();

  async function saveValues(values) {
    const submittedInput = form.getValues();
    const result = await save(values);
    if (!result) {
      return;
    }
    if (result.error) {
      if ((await onError?.(result.error, values)) !== true) {
        showServerError(form, result.error);
      }
      return;
    }
    form.reset(submittedInput, {keepValues: true, keepDirtyValues: false});
    if (successMessage) {
      showSnackbar(successMessage);
    }
    await onSuccess?.(result.data, values);
  }

  const [submit] = usePendingCallback(() => form.handleSubmit(saveValues)());
  return submit;
}

/** For a mutation without a form: `runMutation(promise, successMessage)` shows the outcome and resolves to `{data}` or `{error}`. */
export function useMutationFeedback() {
  const showSnackbar = useSnackbar();
  return async function runMutation(mutationPromise, successMessage) {
    const result = await mutationPromise;
    if (result.error) {
      showSnackbar(result.error.message ?? FALLBACK_MESSAGE, {tone: 'error'});
    } else if (successMessage) {
      showSnackbar(successMessage);
    }
    return result;
  };
}
