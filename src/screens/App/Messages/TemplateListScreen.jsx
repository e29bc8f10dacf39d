import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryBoundary, Screen, ScrollContent, Text } from '../../../components';
import { TEMPLATE_ICONS } from '../../../constants/messages';
import { useMessageTemplates } from '../../../hooks/messages/useMessageTemplates';

export default function TemplateListScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const query = useMessageTemplates();
  return (
    <Screen title={t('templates.title')}>
      <QueryBoundary query={query}>
        {(templates) => (
          <ScrollContent isRefreshable>
            <Text variant="caption" color="textSecondary">
              {t('templates.description')}
            </Text>
            <Card isList>
              {templates.map(({ key, isCustomized }) => (
                <ListRow
                  key={key}
                  {...TEMPLATE_ICONS[key]}
                  title={t(`templates.names.${key}`)}
                  subtitle={t(isCustomized ? 'templates.customText' : 'templates.defaultText')}
                  onPress={() => navigation.navigate('MessageTemplateEditor', { templateKey: key })}
                />
              ))}
            </Card>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
