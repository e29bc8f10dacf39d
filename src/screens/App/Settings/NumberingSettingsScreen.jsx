import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryBoundary, Screen, ScrollContent, Section } from '../../../components';
import { INVOICE_ICONS } from '../../../constants/invoices';
import { STOCK_DOCUMENT_ICONS, STOCK_DOCUMENT_TYPES } from '../../../constants/stock';
import { useNumberSeries } from '../../../hooks/settings/useSettings';
import NumberSeriesSheet from './NumberSeriesSheet';

const DOCUMENT_TYPES_BY_GROUP = {
  service: ['order'],
  finance: ['invoice', 'correction', 'advance', 'proforma', 'receipt'],
  stock: STOCK_DOCUMENT_TYPES,
};
const DOCUMENT_ICONS = {
  order: { icon: 'wrench-outline' },
  ...INVOICE_ICONS,
  ...STOCK_DOCUMENT_ICONS,
};

export default function NumberingSettingsScreen() {
  const { t } = useTranslation('settings');
  const seriesQuery = useNumberSeries();
  const [editedSeries, setEditedSeries] = useState(null);

  const renderSeries = (series) => (
    <ListRow
      key={series.documentType}
      {...DOCUMENT_ICONS[series.documentType]}
      title={t(`numbering.documentTypes.${series.documentType}`)}
      subtitle={t('numbering.next', { number: series.example })}
      onPress={() => setEditedSeries(series)}
    />
  );

  return (
    <Screen title={t('numbering.title')}>
      <QueryBoundary query={seriesQuery}>
        {({ items }) => (
          <ScrollContent isRefreshable>
            {Object.entries(DOCUMENT_TYPES_BY_GROUP).map(([group, documentTypes]) => (
              <Section key={group} isMinor title={t(`groups.${group}`)}>
                <Card isList>
                  {items
                    .filter(({ documentType }) => documentTypes.includes(documentType))
                    .map(renderSeries)}
                </Card>
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
      {editedSeries && (
        <NumberSeriesSheet series={editedSeries} onClose={() => setEditedSeries(null)} />
      )}
    </Screen>
  );
}
