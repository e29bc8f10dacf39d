import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, InvoiceRow, ListRow, Section } from '../../../../components';
import { STOCK_DOCUMENT_ICONS } from '../../../../constants/stock';

export default function RelatedDocuments({ invoice: { relatedDocuments, stockDocumentId } }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  if (relatedDocuments.length === 0 && !stockDocumentId) return null;
  return (
    <Section title={t('detail.relatedDocuments')}>
      <Card isList>
        {relatedDocuments.map((reference) => (
          <InvoiceRow key={reference.id} invoice={reference} />
        ))}
        {Boolean(stockDocumentId) && (
          <ListRow
            {...STOCK_DOCUMENT_ICONS.WZ}
            title={t('detail.stockIssue')}
            onPress={() => navigation.navigate('StockDocumentDetail', { stockDocumentId })}
          />
        )}
      </Card>
    </Section>
  );
}
