import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, InvoiceRow, ListRow, Section } from '../../../../components';
import { STOCK_DOCUMENT_ICONS } from '../../../../constants/stock';

export default function RelatedDocuments({ invoice: { type, relatedDocuments, stockDocumentId } }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  if (relatedDocuments.length === 0 && !stockDocumentId) return null;
  const stockDocumentType = type === 'correction' ? 'PZ' : 'WZ';
  return (
    <Section title={t('detail.relatedDocuments')}>
      <Card isList>
        {relatedDocuments.map((reference) => (
          <InvoiceRow key={reference.id} invoice={reference} />
        ))}
        {Boolean(stockDocumentId) && (
          <ListRow
            {...STOCK_DOCUMENT_ICONS[stockDocumentType]}
            title={t(`detail.stockDocuments.${stockDocumentType}`)}
            onPress={() => navigation.navigate('StockDocumentDetail', { stockDocumentId })}
          />
        )}
      </Card>
    </Section>
  );
}
