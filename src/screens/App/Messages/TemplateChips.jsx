import { useTranslation } from 'react-i18next';

import { Chip, ErrorNotice, Row, Section, Text } from '../../../components';
import { ORDER_ONLY_TEMPLATE_KEYS } from '../../../constants/messages';
import { useMessageTemplates } from '../../../hooks/messages/useMessageTemplates';
import { useIsOffline } from '../../../stores/connectionStore';

/** `selection` comes from `useTemplateSelection`. */
export default function TemplateChips({ selection, hasOrder }) {
  const { t } = useTranslation('messages');
  const isOffline = useIsOffline();
  const { data: templates = [], error: listError } = useMessageTemplates();

  if (isOffline) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('composer.templatesOffline')}
      </Text>
    );
  }
  return (
    <Section
      isMinor
      title={t(selection.isPending ? 'composer.loadingTemplate' : 'fields.template')}
    >
      <Row wrap>
        {templates
          .filter(({ kind }) => kind === 'general')
          .filter(({ key }) => hasOrder || !ORDER_ONLY_TEMPLATE_KEYS.includes(key))
          .map(({ key }) => (
            <Chip
              key={key}
              label={t(`templates.names.${key}`)}
              isSelected={key === selection.selectedKey}
              onPress={() => selection.toggleTemplate(key)}
            />
          ))}
      </Row>
      <ErrorNotice error={selection.error ?? listError} />
    </Section>
  );
}
