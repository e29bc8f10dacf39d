import { useField } from 'formik';

import { getFieldErrorMessage } from '../../../utils/errorMessages';

/** Binds a field component to the value `name` of the enclosing form. */
export function useFormField(name) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return {
    value,
    setValue,
    markTouched: () => setTouched(true, false),
    errorText: touched && typeof error === 'string' ? getFieldErrorMessage(error) : undefined,
  };
}
