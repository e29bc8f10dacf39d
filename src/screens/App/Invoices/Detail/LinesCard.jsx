import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Section, Totals } from '../../../../components';
import { spacing } from '../../../../themes';
import AdvanceRow from '../AdvanceRow';
import InvoiceLineRow from '../InvoiceLineRow';

export default function LinesCard({ invoice }) {
  const { t } = useTranslation('invoices');
  const { lines, advances, priceMode } = invoice;
  if (lines.length === 0 && invoice.rateTotals.length === 0) return null;
  const lineRows = lines.map((line) => (
    <InvoiceLineRow key={line.id} line={line} priceMode={priceMode} />
  ));

  // The lines of an advance describe the order, so they do not add up to its totals.
  if (invoice.type === 'advance') {
    return (
      <>
        <Card>
          <Totals totals={invoice} />
        </Card>
        <Section title={t('lines.orderedItems')}>
          <Card isList>{lineRows}</Card>
        </Section>
      </>
    );
  }

  return (
    <Card isList>
      {lineRows}
      {advances.map((deduction) => (
        <AdvanceRow key={deduction.advance.id} deduction={deduction} priceMode={priceMode} />
      ))}
      <View style={styles.totals}>
        <Totals totals={invoice} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ totals: { padding: spacing.lg } });
