import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

/** Returns `defaultValues` with the non-null values that `record` has for the same fields. */
export function getInitialValues(defaultValues, record) {
  return mapValues(defaultValues, (defaultValue, name) => record?.[name] ?? defaultValue);
}

/** An edit sends only these fields, so it cannot undo a colleague's change to another one. */
export function getChangedFields(values, initialValues) {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
}
