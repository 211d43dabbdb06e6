export function areValuesEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns those of `form`'s parsed `values` that the user edited. The others may be older than the server's. */
export function getChangedValues(form, values) {
  const isChanged = (name) => !areValuesEqual(form.getValues(name), form.formState.defaultValues[name]);
  return Object.fromEntries(Object.entries(values).filter(([name]) => isChanged(name)));
}
