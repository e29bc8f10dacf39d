import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Amount, BottomSheet, Button, Card, Icon, ListRow, Row } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { getFieldErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/text';

function DraftsSheet({ details, onNavigate, onClose }) {
  const { t } = useTranslation('exports');
  return (
    <BottomSheet
      icon="file-edit-outline"
      tone="red"
      title={t('drafts.title', { count: details.draftCount })}
      subtitle={t('drafts.message')}
      onClose={onClose}
    >
      <Card isList>
        {details.invoices.map(({ id, type, customerName, issueDate, totalGross }) => (
          <ListRow
            key={id}
            title={customerName ?? t(`invoices:types.${type}`)}
            subtitle={joinDetails(t(`invoices:types.${type}`), formatDate(issueDate))}
            trailing={
              <Row gap="xs">
                <Amount value={totalGross} />
                <Icon name="chevron-right" />
              </Row>
            }
            onPress={() => onNavigate('InvoiceDetail', { invoiceId: id })}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}

function CompanyDataSheet({ details, onNavigate, onClose }) {
  const { t } = useTranslation('exports');
  const openSettings = () =>
    onNavigate('CompanySettings', { missingFields: details.fields.map(({ path }) => path) });
  return (
    <BottomSheet
      icon="domain"
      tone="red"
      title={t('companyData.title')}
      subtitle={t('companyData.message')}
      footer={<Button label={t('companyData.open')} onPress={openSettings} />}
      onClose={onClose}
    >
      <Card isList>
        {details.fields.map(({ path, code }) => (
          <ListRow
            key={path}
            title={t(`settings:company.fields.${path}`)}
            subtitle={code !== 'required' && getFieldErrorMessage(code)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}

const SHEETS = { draft_invoices_in_period: DraftsSheet, company_data_incomplete: CompanyDataSheet };

/** Names and opens what blocks an export. Other refusals need no more than their message. */
export default function ExportRefusalSheet({ error, onClose }) {
  const navigation = useNavigation();
  const Sheet = SHEETS[error.code];

  function openRoute(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return Sheet ? <Sheet details={error.details} onNavigate={openRoute} onClose={onClose} /> : null;
}
