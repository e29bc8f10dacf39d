import { useFormik } from 'formik';
import { useRef, useState } from 'react';

import { isRefusal } from '../../services/api/errors';
import { getChangedFields } from '../../utils/formValues';
import { useSubmitAttempts } from './useSubmitAttempts';

/**
 * Formik with the app's submit rules. `onSubmit(values, changedValues, attempt)` gets values cast
 * by `validationSchema`, and a `SubmitAttempt`. If it rejects, the input stays, `submitError` holds
 * the error, and a 422 shows at its fields. If it resolves, `submission.result` holds its result.
 * `restoredValues` are earlier edits: the form's `initialValues` include them, and its
 * `openingValues` do not. `attemptOptions` go to `useSubmitAttempts`.
 */
export function useForm({
  initialValues,
  restoredValues,
  validationSchema,
  attemptOptions = {},
  onSubmit,
  ...formikOptions
}) {
  const [serverError, setServerError] = useState(null);
  const [submission, setSubmission] = useState(null);
  const isSubmittingRef = useRef(false);
  const { selectSaveTarget, runAttempt } = useSubmitAttempts(attemptOptions);
  // The record can change on the server while the form is open. Only the user's edits count.
  const [openingValues] = useState(initialValues);

  async function submitValues(typedValues, { setFieldError, setFieldTouched }) {
    const castValues = (values) => validationSchema.cast(values, { assert: false });
    const values = castValues(typedValues);
    const changedValues = getChangedFields(values, castValues(openingValues));
    if (!(await selectSaveTarget(values))) return;
    try {
      setSubmission({
        result: await runAttempt(values, (attempt) => onSubmit(values, changedValues, attempt)),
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
  return {
    ...formik,
    openingValues,
    submitOnce,
    submission,
    submitError: serverError ?? validationError,
    hasUnknownResult: Boolean(serverError) && !isRefusal(serverError),
  };
}
