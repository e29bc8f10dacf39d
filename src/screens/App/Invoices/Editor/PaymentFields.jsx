import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CheckboxField, Column, Section, SegmentedControl } from '../../../../components';
import { PAYMENT_METHOD_ICONS } from '../../../../constants/payments';
import { isPaidByDefault } from '../../../../utils/invoices';

export default function PaymentFields({ type }) {
  const { t } = useTranslation('invoices');
  const { values, setValues } = useFormikContext();

  function selectMethod(paymentMethod) {
    setValues({ ...values, paymentMethod, isPaidNow: isPaidByDefault({ type, paymentMethod }) });
  }

  return (
    <Section title={t('editor.payment')}>
      <Column gap="sm">
        <SegmentedControl
          label={t('fields.paymentMethod')}
          options={Object.entries(PAYMENT_METHOD_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`payments:methods.${value}`),
          }))}
          value={values.paymentMethod}
          onChange={selectMethod}
        />
        {type !== 'proforma' && (
          <CheckboxField
            name="isPaidNow"
            label={t('fields.isPaidNow')}
            hint={t('editor.paidNowHint')}
          />
        )}
      </Column>
    </Section>
  );
}
