import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../stores/feedbackStore';
import { useRenderTemplate } from './useMessageTemplates';

const NO_TEMPLATE = { key: null, subject: '', body: '' };

/** Fills the composer's `form` from a template, and asks before it replaces typed text. */
export function useTemplateSelection({ form, initialTemplateKey, ...recordIds }) {
  const { t } = useTranslation('messages');
  const [appliedTemplate, setAppliedTemplate] = useState(NO_TEMPLATE);
  const hasTypedText = ['subject', 'body'].some(
    (name) => form.values[name] !== '' && form.values[name] !== appliedTemplate[name],
  );

  async function applyTemplate({ key, subject, body }) {
    const confirmation = {
      title: t('composer.replaceTitle'),
      confirmLabel: t('composer.replace'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    };
    if (hasTypedText && !(await requestConfirmation(confirmation))) return;
    setAppliedTemplate({ key, subject, body });
    form.setValues({ ...form.values, subject, body });
  }

  // `onSuccess` is that of the latest render, so it also sees text typed during the request.
  const {
    mutate: renderTemplate,
    isPending,
    variables: pendingKey,
    error,
  } = useRenderTemplate({
    ...recordIds,
    onSuccess: (text, key) => applyTemplate({ ...text, key }),
  });

  const renderInitialTemplate = useEffectEvent(() => {
    if (initialTemplateKey) renderTemplate(initialTemplateKey);
  });
  useEffect(() => renderInitialTemplate(), []);

  /** Applies the template `key`, or clears the text if it is the applied one. */
  function toggleTemplate(key) {
    if (isPending) return;
    if (key === appliedTemplate.key) applyTemplate(NO_TEMPLATE);
    else renderTemplate(key);
  }

  return {
    selectedKey: isPending ? pendingKey : appliedTemplate.key,
    isPending,
    hasTypedText,
    error,
    toggleTemplate,
  };
}
