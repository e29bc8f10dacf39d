import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Column,
  FormScreen,
  Row,
  Text,
  TextButton,
  TextField,
} from '../../../../components';
import { useIsOffline } from '../../../../stores/connectionStore';
import { showSnackbar } from '../../../../stores/feedbackStore';
import MissingDataSheet from './MissingDataSheet';

/** The frame of both editors, for a `form` from `useDocumentForm`. It ends on the document. */
export default function DocumentFormScreen({ form, type, totalGross, children, ...screenProps }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function showDocument({ id, number }) {
    showSnackbar(number ? t('editor.issued', { number }) : t('editor.draftSaved'));
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.params?.invoiceId === id) navigation.goBack();
    else navigation.replace('InvoiceDetail', { invoiceId: id });
  }

  const footer = (
    <Row wrap justify="space-between">
      <Column>
        <Text variant="small" color="textSecondary">
          {t(type === 'correction' ? 'correction.difference' : 'pricing.total')}
        </Text>
        <Amount variant="title" value={totalGross} />
      </Column>
      <TextButton
        icon={isOffline ? 'cloud-off-outline' : 'content-save-outline'}
        label={t('editor.saveDraft')}
        disabled={isOffline}
        onPress={form.saveDraft}
      />
    </Row>
  );

  return (
    <FormScreen
      {...screenProps}
      needsConnection
      form={form}
      footer={footer}
      submitLabel={t(`editor.issue.${type}`)}
      onSubmitted={showDocument}
    >
      {children}
      <TextField multiline name="notes" label={t('fields.notes')} hint={t('editor.notesHint')} />
      {form.missingData && (
        <MissingDataSheet
          {...form.missingData}
          customer={form.values.customer}
          onSaved={form.submitOnce}
          onClose={form.clearMissingData}
        />
      )}
    </FormScreen>
  );
}
