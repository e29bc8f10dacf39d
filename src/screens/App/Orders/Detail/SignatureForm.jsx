import { useTranslation } from 'react-i18next';

import {
  FormBody,
  RestoredDraftNotice,
  SegmentedField,
  Text,
  TextButton,
  TextField,
} from '../../../../components';
import { useDiscardGuard } from '../../../../hooks/common/useDiscardGuard';
import { useDraftForm } from '../../../../hooks/common/useDraft';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { showSnackbar } from '../../../../stores/feedbackStore';
import { isCovered } from '../../../../utils/coverage';
import { formatMoney } from '../../../../utils/formatNumbers';
import { signatureSchema } from '../../../../validation/orders';
import SignatureImage from './SignatureImage';
import SignaturePad from './SignaturePad';

const METHOD_ICONS = { drawn: 'draw-pen', typed: 'keyboard-outline' };

export default function SignatureForm({ order, draftKey, onClose }) {
  const { t } = useTranslation('orders');
  const { createSignature } = useOrderWrites(order);
  const form = useDraftForm({
    draftKey,
    initialValues: {
      method: 'drawn',
      path: '',
      // The total at the first stroke. The lines can change before the signature is saved.
      totalGross: null,
      signerName: order.signature?.signerName ?? '',
      note: '',
    },
    validationSchema: signatureSchema,
    async onSubmit({ method, path, totalGross, signerName, note }, _changes, { recordId }) {
      const drawing = method === 'drawn' ? { path, totalGross } : { path: null };
      await createSignature({ id: recordId, signerName, note, ...drawing });
      showSnackbar(t('signature.saved'));
      onClose();
    },
  });
  useDiscardGuard(form.dirty, form.discardDraft);

  function keepPreviousSignature() {
    form.discardDraft();
    onClose();
  }

  return (
    <FormBody form={form} submitLabel={t('signature.save')}>
      <RestoredDraftNotice form={form} />
      <Text>
        {t(isCovered(order) ? 'signature.coveredStatement' : 'signature.statement', {
          total: formatMoney(order.totalGross),
        })}
      </Text>
      <SegmentedField
        isLabelHidden
        name="method"
        label={t('signature.method')}
        options={Object.entries(METHOD_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`signature.methods.${value}`),
        }))}
      />
      {form.values.method === 'drawn' ? (
        <SignaturePad
          onFirstStroke={() => form.setFieldValue('totalGross', order.totalGross, false)}
        />
      ) : (
        <SignatureImage label={t('signature.title')} typedName={form.values.signerName} />
      )}
      <TextField name="signerName" type="name" label={t('signature.signerName')} />
      <TextField name="note" label={t('signature.optionalNote')} />
      {order.signature && (
        <TextButton label={t('signature.keepPrevious')} onPress={keepPreviousSignature} />
      )}
    </FormBody>
  );
}
