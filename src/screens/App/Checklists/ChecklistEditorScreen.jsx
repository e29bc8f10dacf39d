import { useTranslation } from 'react-i18next';

import { FormScreen, TextField } from '../../../components';
import {
  useChecklistTemplates,
  useSaveChecklistTemplate,
} from '../../../hooks/checklists/useChecklistTemplates';
import { useDraftForm } from '../../../hooks/common/useDraft';
import { useDeviceKinds } from '../../../hooks/devices/useDevices';
import { findChecklistTemplate } from '../../../utils/checklists';
import { checklistTemplateSchema } from '../../../validation/checklists';
import ChecklistItemsField from './ChecklistItemsField';

function getFormValues({ deviceKind = '', items = [] } = {}) {
  return { deviceKind, items: items.map(({ label, type, unit }) => ({ label, type, unit })) };
}

/** Params: the `template` to edit, or none for a new one. */
export default function ChecklistEditorScreen({ route }) {
  const { t } = useTranslation('checklists');
  const template = route.params?.template;
  const templates = useChecklistTemplates().data ?? [];
  const unusedKinds = useDeviceKinds()?.filter((kind) => !findChecklistTemplate(templates, kind));
  const form = useDraftForm({
    draftKey: template ? `checklist:${template.id}` : 'newChecklist',
    hasServerValues: Boolean(template),
    isOnlineCreate: !template,
    initialValues: getFormValues(template),
    validationSchema: checklistTemplateSchema,
    onSubmit: useSaveChecklistTemplate(template),
  });

  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(template ? 'edit' : 'new')}
      submitLabel={t('save')}
      successMessage={t('saved')}
    >
      <TextField
        name="deviceKind"
        label={t('deviceKind')}
        hint={t('deviceKindHint')}
        suggestions={unusedKinds}
      />
      <ChecklistItemsField />
    </FormScreen>
  );
}
