import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Column, DateField, Section } from '../../../../components';
import { useCompany } from '../../../../stores/sessionStore';
import { getDefaultDates } from '../../../../utils/invoices';
import IssueDateField from './IssueDateField';

/** A date that is not chosen shows the default that the server will give it. */
export default function DateFields({ type, orderFinishedAt }) {
  const { t } = useTranslation('invoices');
  const { paymentTermDays } = useCompany();
  const { values } = useFormikContext();
  const defaultDates = getDefaultDates(values, { type, orderFinishedAt, paymentTermDays });
  return (
    <Section title={t('editor.dates')}>
      <Column gap="md">
        <IssueDateField />
        {type !== 'proforma' && (
          <DateField
            isOptional
            name="saleDate"
            label={t('fields.saleDate', { context: type })}
            defaultDate={defaultDates.saleDate}
          />
        )}
        <DateField
          isOptional
          name="dueDate"
          label={t('fields.dueDate')}
          defaultDate={defaultDates.dueDate}
        />
      </Column>
    </Section>
  );
}
