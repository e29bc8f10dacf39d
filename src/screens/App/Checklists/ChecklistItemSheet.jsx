import { useTranslation } from 'react-i18next';

import { FormSheet, RemoveLineButton, SegmentedField, TextField } from '../../../components';
import { ITEM_TYPE_ICONS } from '../../../constants/checklists';
import { useForm } from '../../../hooks/common/useForm';
import { getInitialValues } from '../../../utils/formValues';
import { createChecklistItemSchema } from '../../../validation/checklists';

const EMPTY_ITEM = { label: '', type: 'tick', unit: '' };
const UNIT_SUGGESTIONS = ['°C', 'bar', '%', 'V', 'A', 'Ω', 'mm', 'ppm', 'Pa'];

/** Edits `item`, or else a new one. Its label must differ from those of `otherItems`. */
export default function ChecklistItemSheet({ item, otherItems, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation('checklists', { keyPrefix: 'items' });
  const form = useForm({
    initialValues: getInitialValues(EMPTY_ITEM, item),
    validationSchema: createChecklistItemSchema(otherItems.map(({ label }) => label)),
    onSubmit,
  });

  return (
    <FormSheet
      form={form}
      title={t(item ? 'edit' : 'new')}
      submitLabel={t(item ? 'save' : 'addToChecklist')}
      onClose={onClose}
    >
      <TextField name="label" autoFocus={!item} label={t('label')} />
      <SegmentedField
        name="type"
        label={t('type')}
        options={Object.entries(ITEM_TYPE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`types.${value}`),
        }))}
      />
      {form.values.type === 'number' && (
        <TextField name="unit" type="verbatim" label={t('unit')} suggestions={UNIT_SUGGESTIONS} />
      )}
      {item && <RemoveLineButton label={t('remove')} onRemove={onRemove} onClose={onClose} />}
    </FormSheet>
  );
}
