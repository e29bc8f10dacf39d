import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  FormScreen,
  QueryBoundary,
  Row,
  Section,
  TextField,
} from '../../../components';
import { useDraftForm } from '../../../hooks/common/useDraft';
import {
  useMessageTemplates,
  useResetTemplate,
  useUpdateTemplate,
} from '../../../hooks/messages/useMessageTemplates';
import { requestConfirmation, showError, showSnackbar } from '../../../stores/feedbackStore';
import { templateSchema } from '../../../validation/messages';

function ResetButton({ templateKey, onReset }) {
  const { t } = useTranslation('messages');
  const { mutateAsync: resetTemplate, isPending } = useResetTemplate(templateKey);

  async function confirmReset() {
    const isConfirmed = await requestConfirmation({
      title: t('templates.resetTitle'),
      message: t('templates.resetMessage'),
      confirmLabel: t('templates.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await resetTemplate().then(onReset, showError);
  }

  return (
    <Button
      needsConnection
      variant="outlined"
      icon="restore"
      label={t('templates.reset')}
      isLoading={isPending}
      onPress={confirmReset}
    />
  );
}

function TemplateForm({ template, onReset }) {
  const { t } = useTranslation('messages');
  const { mutateAsync: updateTemplate } = useUpdateTemplate(template.key);
  const form = useDraftForm({
    draftKey: `messageTemplate:${template.key}`,
    hasServerValues: true,
    initialValues: { subject: template.subject, body: template.body },
    validationSchema: templateSchema,
    onSubmit: (values) => updateTemplate(values),
  });
  const focusedNameRef = useRef('body');
  const selectionsRef = useRef({});

  function storeSelection(name, { nativeEvent }) {
    selectionsRef.current[name] = nativeEvent.selection;
  }

  /** Inserts at the cursor of the field that had the focus last, or else at the end of the body. */
  function insertPlaceholder(placeholder) {
    const name = focusedNameRef.current;
    const text = form.values[name];
    const { start = text.length, end = start } = selectionsRef.current[name] ?? {};
    const textBeforeCursor = `${text.slice(0, start)}{${placeholder}}`;
    selectionsRef.current[name] = { start: textBeforeCursor.length };
    form.setFieldValue(name, textBeforeCursor + text.slice(end));
  }

  function getPlaceholderLabel(placeholder) {
    const label = t(`placeholders.${placeholder}`);
    return template.requiredPlaceholders.includes(placeholder)
      ? t('templates.requiredPlaceholder', { label })
      : label;
  }

  function showDefaultText() {
    form.discardDraft();
    onReset();
    showSnackbar(t('templates.resetDone'));
  }

  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(`templates.names.${template.key}`)}
      subtitle={t('templates.subtitle')}
      submitLabel={t('templates.save')}
      successMessage={t('templates.saved')}
    >
      <TextField
        name="subject"
        label={t('templates.emailSubject')}
        onFocus={() => (focusedNameRef.current = 'subject')}
        onSelectionChange={(event) => storeSelection('subject', event)}
      />
      <TextField
        multiline
        name="body"
        rows={9}
        label={t('fields.body')}
        hint={t('templates.bodyHint')}
        onFocus={() => (focusedNameRef.current = 'body')}
        onSelectionChange={(event) => storeSelection('body', event)}
      />
      <Section isMinor title={t('templates.insert')}>
        <Row wrap>
          {template.placeholders.map((placeholder) => (
            <Chip
              key={placeholder}
              icon="plus"
              label={getPlaceholderLabel(placeholder)}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </Row>
      </Section>
      {template.isCustomized && (
        <ResetButton templateKey={template.key} onReset={showDefaultText} />
      )}
    </FormScreen>
  );
}

export default function TemplateEditorScreen({ route }) {
  const { t } = useTranslation('messages');
  const { templateKey } = route.params;
  // A reset remounts the form, so that later input is an edit of the default text.
  const [resetCount, setResetCount] = useState(0);
  return (
    <QueryBoundary query={useMessageTemplates()} screenTitle={t(`templates.names.${templateKey}`)}>
      {(templates) => (
        <TemplateForm
          key={resetCount}
          template={templates.find(({ key }) => key === templateKey)}
          onReset={() => setResetCount(resetCount + 1)}
        />
      )}
    </QueryBoundary>
  );
}
