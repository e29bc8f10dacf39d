import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, ListRow, PagedList, Row, Screen } from '../../../components';
import { CHECKLIST_ICON } from '../../../constants/checklists';
import {
  useChecklistTemplates,
  useDeleteChecklistTemplate,
} from '../../../hooks/checklists/useChecklistTemplates';
import { confirmDeletion, showError, showSnackbar } from '../../../stores/feedbackStore';
import { spacing } from '../../../themes';

export default function ChecklistListScreen({ navigation }) {
  const { t } = useTranslation('checklists');
  const { data: templates, error } = useChecklistTemplates();
  const { mutateAsync: deleteTemplate } = useDeleteChecklistTemplate();

  async function requestDeletion({ id, deviceKind }) {
    const isConfirmed = await confirmDeletion({
      title: t('delete.title', { deviceKind }),
      message: t('delete.message'),
    });
    if (isConfirmed) await deleteTemplate(id).then(() => showSnackbar(t('delete.done')), showError);
  }

  function renderTemplate(template) {
    return (
      <Row gap="none" style={styles.row}>
        <Column fill>
          <ListRow
            icon={CHECKLIST_ICON}
            title={template.deviceKind}
            subtitle={t('itemCount', { count: template.items.length })}
            trailing={null}
            onPress={() => navigation.navigate('ChecklistEditor', { template })}
          />
        </Column>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('delete.action', { deviceKind: template.deviceKind })}
          onPress={() => requestDeletion(template)}
        />
      </Row>
    );
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <PagedList
        list={{ items: templates, error }}
        renderItem={renderTemplate}
        emptyState={{ icon: CHECKLIST_ICON, title: t('emptyTitle'), message: t('emptyMessage') }}
        createAction={{ label: t('new'), onPress: () => navigation.navigate('ChecklistEditor') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.sm } });
