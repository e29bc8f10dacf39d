import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { useRenameCounter } from '../../../hooks/devices/useReadings';
import { counterSchema } from '../../../validation/readings';

export default function CounterNameSheet({ device, counter, onClose }) {
  const { t } = useTranslation('devices');
  const { mutateAsync: renameCounter } = useRenameCounter(device, counter);
  const form = useForm({
    initialValues: { name: counter.name },
    validationSchema: counterSchema,
    onSubmit: ({ name }) => renameCounter(name),
  });
  return (
    <FormSheet needsConnection form={form} title={t('counters.rename')} onClose={onClose}>
      <TextField autoFocus name="name" label={t('counters.name')} hint={t('counters.nameHint')} />
    </FormSheet>
  );
}
