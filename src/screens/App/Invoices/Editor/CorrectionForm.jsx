import { hashKey } from '@tanstack/react-query';
import Big from 'big.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddressFields,
  Card,
  CheckboxField,
  Section,
  TextField,
  Totals,
} from '../../../../components';
import { getInvoiceDraftKey } from '../../../../hooks/invoices/useInvoices';
import { useSubmitCorrection } from '../../../../hooks/invoices/useSubmitInvoice';
import { formatMoney } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/text';
import { createCorrectionSchema } from '../../../../validation/invoices';
import {
  buildCorrectionFields,
  calculateDifference,
  getCorrectionValues,
} from './correctionFormValues';
import DocumentFormScreen from './DocumentFormScreen';
import IssueDateField from './IssueDateField';
import LinesField from './LinesField';
import { useDocumentForm } from './useDocumentForm';

const REASON_KEYS = ['return', 'discount', 'mistake', 'buyer'];

const MERGE_RULES = {
  amountFields: ['lines', 'advanceGross', 'isErrorCorrection'],
  linkedFields: [['correctsBuyer', 'buyer']],
};

function BuyerFields() {
  const { t } = useTranslation('invoices');
  return (
    <>
      <TextField
        name="buyer.name"
        type="name"
        label={t('customers:nameLabel')}
        hint={t('correction.nipHint')}
      />
      <AddressFields prefix="buyer." />
    </>
  );
}

function CorrectionEditor({ invoice, isOutdated, onReopen }) {
  const { t } = useTranslation('invoices');
  const { baseType, priceMode, currentGross, correctsId } = invoice;
  const original = invoice.relatedDocuments.find(({ id }) => id === correctsId) ?? invoice;
  const submitCorrection = useSubmitCorrection({
    draftId: correctsId ? invoice.id : undefined,
    originalId: original.id,
  });
  const [initialValues] = useState(() => getCorrectionValues(invoice));
  const form = useDocumentForm({
    draftKey: correctsId ? getInvoiceDraftKey(invoice) : `newCorrection:${invoice.id}`,
    hasServerValues: true,
    mergeRules: MERGE_RULES,
    isOnlineCreate: !correctsId,
    initialValues,
    validationSchema: createCorrectionSchema(invoice),
    onSubmit: ({ values, attempt, isIssuing }) =>
      submitCorrection({
        attempt,
        fields: buildCorrectionFields(values, baseType),
        isIssuing,
      }),
  });

  // The form's own submit also changes `invoice`, and its retry must send the same values.
  const mayBeSaved = form.isSubmitting || form.submission || form.hasUnknownResult;
  useEffect(() => {
    if (isOutdated && !mayBeSaved) onReopen();
  }, [isOutdated, mayBeSaved, onReopen]);

  const { lines, correctsBuyer } = form.values;
  const isAdvance = baseType === 'advance';
  const difference = calculateDifference(form.values, invoice);
  const hasIncrease = Object.values(difference).some((amount) => Big(amount).gt(0));

  function correctToZero() {
    const originalLines = lines.filter((line) => line.before);
    form.setFieldValue(
      'lines',
      originalLines.map((line) => ({ ...line, qty: '0' })),
    );
  }

  return (
    <DocumentFormScreen
      form={form}
      type="correction"
      title={t('types.correction')}
      subtitle={joinDetails(original.number, invoice.customerName)}
      totalGross={difference.totalGross}
    >
      <TextField
        name="reason"
        label={t('correction.reason')}
        suggestions={REASON_KEYS.map((key) => t(`correction.reasons.${key}`))}
      />
      {isAdvance ? (
        <TextField
          name="advanceGross"
          type="decimal"
          suffix="zł"
          label={t('fields.advanceGross')}
          hint={t('correction.advanceHint', { amount: formatMoney(currentGross) })}
        />
      ) : (
        <>
          <LinesField priceMode={priceMode} />
          <Section
            title={t('correction.difference')}
            action={{ label: t('correction.correctToZero'), onPress: correctToZero }}
          >
            <Card>
              <Totals totals={difference} />
            </Card>
          </Section>
        </>
      )}
      {hasIncrease && (
        <CheckboxField
          name="isErrorCorrection"
          label={t('correction.isErrorCorrection')}
          hint={t('correction.errorCorrectionHint')}
        />
      )}
      {invoice.currentBuyer && (
        <CheckboxField name="correctsBuyer" label={t('correction.correctBuyer')} />
      )}
      {correctsBuyer && <BuyerFields />}
      <IssueDateField />
    </DocumentFormScreen>
  );
}

/**
 * `invoice` is the document to correct, or its draft correction. If another correction changes its
 * current lines, the form is remounted, and restores its draft onto the new ones.
 */
export default function CorrectionForm({ invoice }) {
  const linesHash = hashKey([invoice.currentLines, invoice.currentGross]);
  const [openingHash, setOpeningHash] = useState(linesHash);
  return (
    <CorrectionEditor
      key={openingHash}
      invoice={invoice}
      isOutdated={linesHash !== openingHash}
      onReopen={() => setOpeningHash(linesHash)}
    />
  );
}
