import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Column, DateField, Section } from '../../../../components';
import { useCompany } from '../../../../stores/sessionStore';
import { addDaysToDate, getBusinessDate, getToday } from '../../../../utils/dates';
import { isImmediatePayment } from './invoiceFormValues';
import IssueDateField from './IssueDateField';

/** A date that is not chosen shows the default that the server will give it. */
export default function DateFields({ type, orderFinishedAt }) {
  const { t } = useTranslation('invoices');
  const { paymentTermDays } = useCompany();
  const { values } = useFormikContext();
  const issueDate = values.issueDate ?? getToday();
  const isDatedByIssue = ['advance', 'receipt'].includes(type);
  const defaultSaleDate =
    orderFinishedAt && !isDatedByIssue ? getBusinessDate(orderFinishedAt) : issueDate;
  const defaultDueDate = isImmediatePayment(values.paymentMethod)
    ? issueDate
    : addDaysToDate(issueDate, paymentTermDays);
  return (
    <Section title={t('editor.dates')}>
      <Column gap="md">
        <IssueDateField />
        {type !== 'proforma' && (
          <DateField
            isOptional
            name="saleDate"
            label={t('fields.saleDate', { context: type })}
            defaultDate={defaultSaleDate}
          />
        )}
        <DateField
          isOptional
          name="dueDate"
          label={t('fields.dueDate')}
          defaultDate={defaultDueDate}
        />
      </Column>
    </Section>
  );
}
