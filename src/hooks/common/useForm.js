import { useFormik } from 'formik';
import { useRef, useState } from 'react';

import { getChangedFields } from '../../utils/formValues';

/**
 * Formik with the app's submit rules. `onSubmit(values, changedValues)` gets values cast by
 * `validationSchema`. If it rejects, the input stays, `submitError` holds the error, and a 422
 * shows at its fields. If it resolves, `submission.result` holds its result. `restoredValues` are
 * earlier edits of `initialValues`. If `confirmSubmit(values)` resolves to false, nothing is sent.
 */
export function useForm({
  initialValues,
  restoredValues,
  validationSchema,
  confirmSubmit,
  onSubmit,
  ...formikOptions
}) {
  const [serverError, setServerError] = useState(null);
  const [submission, setSubmission] = useState(null);
  const isSubmittingRef = useRef(false);
  // The record can change on the server while the form is open. Only the user's edits count.
  const [openingValues] = useState(initialValues);

  async function submitValues(typedValues, { setFieldError, setFieldTouched }) {
    const castValues = (values) => validationSchema.cast(values, { assert: false });
    const values = castValues(typedValues);
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    try {
      setSubmission({
        result: await onSubmit(values, getChangedFields(values, castValues(openingValues))),
      });
    } catch (error) {
      for (const { path, code } of error.details?.fields ?? []) {
        setFieldTouched(path, true, false);
        setFieldError(path, code);
      }
      setServerError(error);
    }
  }

  const formik = useFormik({
    ...formikOptions,
    initialValues: { ...openingValues, ...restoredValues },
    validationSchema,
    onSubmit: submitValues,
  });

  // The ref changes at once, so the second tap of a double tap finds it set.
  async function submitOnce() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setServerError(null);
    try {
      await formik.submitForm();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const validationError =
    formik.submitCount > 0 && !formik.isValid ? { code: 'validation_failed' } : null;
  return { ...formik, submitOnce, submission, submitError: serverError ?? validationError };
}
