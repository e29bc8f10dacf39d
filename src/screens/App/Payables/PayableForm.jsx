import { useNavigation } from '@react-navigation/native';
import toLower from 'lodash/toLower';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  FormScreen,
  Notice,
  SupplierPickerField,
  TextField,
} from '../../../components';
import { useDraftForm } from '../../../hooks/common/useDraft';
import { usePayableCategories, useSavePayable } from '../../../hooks/payments/usePayables';
import { useCompany } from '../../../stores/sessionStore';
import { payableSchema } from '../../../validation/payables';
import { buildFormValues, buildRequestBody, getStockDocumentFields } from './payableFormValues';
import SignedAmountField from './SignedAmountField';
import VatFields from './VatFields';

const DEFAULT_CATEGORY_KEYS = ['parts', 'fuel', 'rent', 'utilities', 'tools', 'services'];

const MERGE_RULES = {
  linkedFields: [
    ['supplier', 'docNumber', 'ksefNumber', 'ksefMarker'],
    ['gross', 'vatAmounts', 'deductionPct'],
    ['issueDate', 'dueDate', 'receivedDate', 'requestedDeductionDate'],
  ],
};

/** Edits `payable`, or creates one, which starts from `stockDocument` if that is given. */
export default function PayableForm({ payable, stockDocument }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const isVatExempt = useCompany().vatFiling === 'exempt';
  const savePayable = useSavePayable(payable);
  const defaultCategories = DEFAULT_CATEGORY_KEYS.map((key) => t(`categories.${key}`));
  const categories = unionBy(usePayableCategories(), defaultCategories, toLower);
  const fields = stockDocument
    ? { ...getStockDocumentFields(stockDocument, isVatExempt), category: t('categories.parts') }
    : (payable ?? {});
  const form = useDraftForm({
    draftKey: payable ? `payable:${payable.id}` : ['newPayable', stockDocument?.id].join(':'),
    hasServerValues: Boolean(payable),
    mergeRules: MERGE_RULES,
    isOnlineCreate: !payable,
    initialValues: buildFormValues(fields, isVatExempt),
    validationSchema: payableSchema,
    onSubmit: (values, changes, attempt) =>
      savePayable(buildRequestBody(values), buildRequestBody(changes), attempt),
  });
  const duplicateId = form.submitError?.details?.payableId;
  const footer = duplicateId && (
    <Button
      variant="tonal"
      label={t('payable.openDuplicate')}
      onPress={() => navigation.push('PayableDetail', { payableId: duplicateId })}
    />
  );

  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(payable ? 'payable.edit' : 'payable.new')}
      subtitle={fields.stockDocumentNumber}
      submitLabel={t('payable.save')}
      successMessage={t('payable.saved')}
      footer={footer}
      onSubmitted={
        payable ? undefined : ({ id }) => navigation.replace('PayableDetail', { payableId: id })
      }
    >
      {stockDocument && <Notice text={t('payable.prefilled')} />}
      <SupplierPickerField disabled={Boolean(fields.stockDocumentId && fields.supplierId)} />
      <TextField name="docNumber" type="code" label={t('payable.docNumber')} />
      <SignedAmountField
        name="gross"
        suffix="zł"
        label={t('payable.gross')}
        hint={t('payable.grossHint')}
      />
      <DateField name="issueDate" label={t('payable.issueDate')} />
      <DateField name="dueDate" label={t('payable.dueDate')} />
      <TextField name="category" label={t('payable.category')} suggestions={categories} />
      <TextField name="note" label={t('fields.note')} />
      <VatFields isVatExempt={isVatExempt} />
    </FormScreen>
  );
}
