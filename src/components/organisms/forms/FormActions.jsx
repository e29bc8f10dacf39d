import { useTranslation } from 'react-i18next';

import Button from '../../atoms/Button';
import ErrorNotice from '../../molecules/ErrorNotice';

/** The end of a form: why its submit failed, the optional `footer`, and the submit button. */
export default function FormActions({ form, submitLabel, needsConnection, footer }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={form.submitError} />
      {footer}
      <Button
        label={submitLabel ?? t('actions.save')}
        needsConnection={needsConnection}
        isLoading={form.isSubmitting || Boolean(form.submission)}
        onPress={form.submitOnce}
      />
    </>
  );
}
