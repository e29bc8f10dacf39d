import { FormikProvider } from 'formik';
import { useState } from 'react';

import { FocusOrderContext } from '../../molecules/fields/focusOrder';

/** Provides a `form` from `useForm` to the field components inside it. */
export default function Form({ form, children }) {
  const [inputRefs] = useState(() => new Set());
  return (
    <FormikProvider value={form}>
      <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>
    </FormikProvider>
  );
}
