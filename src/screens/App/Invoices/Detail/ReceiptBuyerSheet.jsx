import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CustomerPickerField, FormSheet, Notice } from '../../../../components';
import { useForm } from '../../../../hooks/common/useForm';
import { useConvertInvoice } from '../../../../hooks/invoices/useInvoiceActions';
import { buyerChoiceSchema } from '../../../../validation/invoices';

/** Asks for the buyer of the invoice to a `receipt` that has no customer. */
export default function ReceiptBuyerSheet({ receipt, onClose }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const conversion = useConvertInvoice(receipt.id);
  const form = useForm({
    initialValues: { customer: null },
    validationSchema: buyerChoiceSchema,
    async onSubmit({ customer }) {
      const draft = await conversion.mutateAsync(customer.id);
      navigation.navigate('InvoiceEditor', { invoiceId: draft.id });
    },
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      title={t('types.receiptInvoice')}
      subtitle={receipt.number}
      submitLabel={t('detail.convert')}
      onClose={onClose}
    >
      <CustomerPickerField label={t('fields.buyer')} />
      <Notice text={t('detail.receiptBuyerHint')} />
    </FormSheet>
  );
}
