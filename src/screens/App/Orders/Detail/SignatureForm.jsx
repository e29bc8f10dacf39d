import { useTranslation } from 'react-i18next';

import { FormBody, SegmentedField, Text, TextButton, TextField } from '../../../../components';
import { useDiscardGuard } from '../../../../hooks/common/useDiscardGuard';
import { useForm } from '../../../../hooks/common/useForm';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { showSnackbar } from '../../../../stores/feedbackStore';
import { isCovered } from '../../../../utils/coverage';
import { formatMoney } from '../../../../utils/formatNumbers';
import { signatureSchema } from '../../../../validation/orders';
import SignatureImage from './SignatureImage';
import SignaturePad from './SignaturePad';

const METHOD_ICONS = { drawn: 'draw-pen', typed: 'keyboard-outline' };

export default function SignatureForm({ order, onClose }) {
  const { t } = useTranslation('orders');
  const { createSignature } = useOrderWrites(order);
  const form = useForm({
    initialValues: {
      method: 'drawn',
      path: '',
      signerName: order.signature?.signerName ?? '',
      note: '',
    },
    validationSchema: signatureSchema,
    async onSubmit({ method, path, signerName, note }) {
      await createSignature({ signerName, note, path: method === 'drawn' ? path : null });
      showSnackbar(t('signature.saved'));
      onClose();
    },
  });
  useDiscardGuard(form.dirty);

  return (
    <FormBody form={form} submitLabel={t('signature.save')}>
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
        <SignaturePad />
      ) : (
        <SignatureImage label={t('signature.title')} typedName={form.values.signerName} />
      )}
      <TextField name="signerName" type="name" label={t('signature.signerName')} />
      <TextField name="note" label={t('signature.optionalNote')} />
      {order.signature && <TextButton label={t('signature.keepPrevious')} onPress={onClose} />}
    </FormBody>
  );
}
