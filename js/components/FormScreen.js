import {usePreventRemove, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {FormProvider, useFormState} from 'react-hook-form';
import {createStyles} from '../theme';
import {Button} from './Button';
import {useConfirm} from './ConfirmDialog';
import {Notice} from './Notice';
import {Screen} from './Screen';
import {Sheet} from './Sheet';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before the screen is removed, by any button or gesture, while `form` has unsaved input. */
export function UnsavedChangesGuard({form}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isDirty} = useFormState({control: form.control});
  // A save resets the form and navigates before the next render, when `isDirty` is still true.
  const isDirtyRef = useRef(isDirty);
  const {subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {isDirty: true},
        callback: (state) => {
          isDirtyRef.current = state.isDirty;
        },
      }),
    [subscribe],
  );

  usePreventRemove(isDirty, async ({data}) => {
    if (!isDirtyRef.current || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}

/**
 * Shows the failure that `useSubmit` could not put under a field.
 * With `reportsFieldErrors` it also points to invalid fields, which can be scrolled out of view.
 */
export function FormError({control, reportsFieldErrors = false}) {
  const {errors, isSubmitted} = useFormState({control});
  const {root, ...fieldErrors} = errors;
  const hasFieldErrors = reportsFieldErrors && isSubmitted && Object.keys(fieldErrors).length > 0;
  const message = root?.server?.message ?? (hasFieldErrors ? 'Check the highlighted fields.' : null);
  return message ? <Notice tone="error" message={message} /> : null;
}

export function SubmitButton({control, ...props}) {
  const {isSubmitting} = useFormState({control});
  return <Button busy={isSubmitting} requiresConnection {...props} />;
}

function FormFooter({form, onSubmit, submitLabel = 'Save', submitProps, children}) {
  return (
    <>
      <FormError reportsFieldErrors control={form.control} />
      {children}
      <SubmitButton control={form.control} label={submitLabel} onPress={onSubmit} {...submitProps} />
    </>
  );
}

/** A Screen for a react-hook-form `form`, with its error and submit button in the footer. */
export function FormScreen({
  form,
  onSubmit,
  submitLabel,
  submitProps,
  confirmDiscard = true,
  footer,
  children,
  ...screenProps
}) {
  const styles = useStyles();
  return (
    <FormProvider {...form}>
      {confirmDiscard && <UnsavedChangesGuard form={form} />}
      <Screen
        contentStyle={styles.fields}
        footer={<FormFooter {...{form, onSubmit, submitLabel, submitProps}}>{footer}</FormFooter>}
        {...screenProps}
      >
        {children}
      </Screen>
    </FormProvider>
  );
}

/** The Sheet counterpart of FormScreen. It asks before closing with unsaved input. */
export function FormSheet({form, onSubmit, submitLabel, submitProps, onClose, footer, children, ...sheetProps}) {
  const confirm = useConfirm();
  const {isDirty} = useFormState({control: form.control});

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) {
      form.reset(undefined, {keepDirtyValues: false});
      onClose();
    }
  }

  return (
    <FormProvider {...form}>
      <Sheet
        onClose={requestClose}
        footer={<FormFooter {...{form, onSubmit, submitLabel, submitProps}}>{footer}</FormFooter>}
        {...sheetProps}
      >
        {children}
      </Sheet>
    </FormProvider>
  );
}

const useStyles = createStyles(({spacing}) => ({fields: {gap: spacing.lg}}));
