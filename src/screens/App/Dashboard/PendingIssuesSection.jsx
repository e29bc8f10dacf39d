import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Section } from '../../../components';
import { formatUnitQuantity, getShortQuantity } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';

function formatShortItem(item) {
  return `${item.name} (${formatUnitQuantity(getShortQuantity(item), item.unit)})`;
}

/** Finished orders whose WZ is still a draft, with the quantities that their warehouse lacks. */
export default function PendingIssuesSection({ issues }) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'pendingIssues' });
  const navigation = useNavigation();

  function renderIssue({ documentId, orderNumber, customerName, shortItems }) {
    const itemList = shortItems.map(formatShortItem).join(', ');
    const stateProps = itemList
      ? { icon: 'package-variant-remove', tone: 'amber', subtitle: t('short', { itemList }) }
      : { icon: 'package-variant-closed-check', tone: 'green', subtitle: t('ready') };
    return (
      <ListRow
        key={documentId}
        title={joinDetails(orderNumber, customerName)}
        onPress={() => navigation.navigate('StockDocumentDetail', { stockDocumentId: documentId })}
        {...stateProps}
      />
    );
  }

  return (
    <Section title={t('title')}>
      <Card isList>{issues.map(renderIssue)}</Card>
    </Section>
  );
}
