import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CustomerPickerField,
  Notice,
  SegmentedField,
  TextField,
  Totals,
} from '../../../../components';
import { PRICE_MODES } from '../../../../constants/pricing';
import { getInvoiceDraftKey } from '../../../../hooks/invoices/useInvoices';
import { useSubmitInvoice } from '../../../../hooks/invoices/useSubmitInvoice';
import { useCompany } from '../../../../stores/sessionStore';
import { formatMoney } from '../../../../utils/formatNumbers';
import { calculateInvoiceTotals, getInvoiceKind } from '../../../../utils/invoices';
import { parseDecimal } from '../../../../utils/money';
import { joinDetails } from '../../../../utils/text';
import { INVOICE_SCHEMAS } from '../../../../validation/invoices';
import AdvanceRow from '../AdvanceRow';
import LinesCard from '../Detail/LinesCard';
import DateFields from './DateFields';
import DocumentFormScreen from './DocumentFormScreen';
import { buildInvoiceFields, getDraftValues, getNewInvoiceValues } from './invoiceFormValues';
import IssueDateField from './IssueDateField';
import LinesField from './LinesField';
import PaymentFields from './PaymentFields';
import { useDocumentForm } from './useDocumentForm';

const MERGE_RULES = {
  amountFields: ['customer', 'priceMode', 'lines', 'advanceGross'],
  linkedFields: [
    ['paymentMethod', 'isPaidNow'],
    ['issueDate', 'saleDate', 'dueDate'],
  ],
};

function SaleFields({ priceMode, canChoosePriceMode, advances, totals }) {
  const { t } = useTranslation();
  return (
    <>
      {canChoosePriceMode && (
        <SegmentedField
          isLabelHidden
          name="priceMode"
          label={t('pricing.priceMode')}
          options={PRICE_MODES.map((value) => ({
            value,
            label: t(`pricing.priceModes.${value}`),
          }))}
        />
      )}
      <LinesField priceMode={priceMode}>
        {advances.map((deduction) => (
          <AdvanceRow key={deduction.advance.id} deduction={deduction} priceMode={priceMode} />
        ))}
      </LinesField>
      <Card>
        <Totals totals={totals} />
      </Card>
    </>
  );
}

/** Edits any document but a correction. `billing` is set if the document belongs to an order. */
export default function InvoiceForm({ type, customer, draft, billing }) {
  const { t } = useTranslation('invoices');
  const { defaultPriceMode } = useCompany();
  const submitInvoice = useSubmitInvoice({ draftId: draft?.id, type, orderId: billing?.orderId });
  const [initialValues] = useState(() =>
    draft
      ? getDraftValues(draft)
      : getNewInvoiceValues({ type, customer, billing, defaultPriceMode }),
  );
  const advances = billing?.advances ?? [];
  const kind = getInvoiceKind({ type, isFinal: advances.length > 0, receiptId: draft?.receiptId });
  const repeatsReceipt = kind === 'receiptInvoice';

  const form = useDocumentForm({
    draftKey: draft
      ? getInvoiceDraftKey(draft)
      : ['newInvoice', type, billing?.orderId ?? customer?.id].join(':'),
    hasServerValues: Boolean(draft ?? billing),
    mergeRules: MERGE_RULES,
    isOnlineCreate: !draft,
    initialValues,
    validationSchema: INVOICE_SCHEMAS[type],
    onSubmit: ({ values, changedValues, attempt, isIssuing }) =>
      submitInvoice({
        attempt,
        fields: buildInvoiceFields(values, kind),
        changedFields: buildInvoiceFields(changedValues, kind),
        isIssuing,
        isPaidNow: values.isPaidNow,
      }),
  });

  const { lines, priceMode, advanceGross } = form.values;
  const totals = calculateInvoiceTotals(lines, priceMode, advances);
  const totalGross = type === 'advance' ? (parseDecimal(advanceGross) ?? '0') : totals.totalGross;

  const amountFields =
    type === 'advance' ? (
      <TextField
        name="advanceGross"
        type="decimal"
        suffix="zł"
        label={t('fields.advanceGross')}
        hint={t('editor.advanceHint', { amount: formatMoney(billing.availableGross) })}
      />
    ) : (
      <SaleFields
        priceMode={priceMode}
        canChoosePriceMode={!billing && lines.length === 0}
        advances={advances}
        totals={totals}
      />
    );

  return (
    <DocumentFormScreen
      form={form}
      type={type}
      title={t(`types.${kind}`)}
      subtitle={joinDetails(
        billing?.orderNumber,
        type !== 'advance' && t(`pricing.priceModes.${priceMode}`),
      )}
      totalGross={totalGross}
    >
      <CustomerPickerField
        label={t(type === 'receipt' && !billing ? 'fields.optionalBuyer' : 'fields.buyer')}
        isOptional={type === 'receipt'}
        disabled={Boolean(billing) || repeatsReceipt}
      />
      {repeatsReceipt ? (
        <>
          <Notice text={t('editor.receiptInvoiceHint')} />
          <LinesCard invoice={draft} />
          <IssueDateField />
        </>
      ) : (
        <>
          {amountFields}
          <PaymentFields type={type} />
          <DateFields type={type} orderFinishedAt={billing?.finishedAt} />
        </>
      )}
    </DocumentFormScreen>
  );
}
