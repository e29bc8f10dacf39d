import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyCard,
  ErrorNotice,
  ListRow,
  Row,
  Skeleton,
  StatTile,
} from '../../../components';
import { useRefreshScreen } from '../../../hooks/common/useRefresh';
import { formatMoney } from '../../../utils/formatNumbers';

function Tiles({ dashboard: { overdueTotal, overdueCount, lowStockCount } }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const lowStock = {
    icon: 'package-variant-closed',
    tone: lowStockCount > 0 ? 'amber' : 'green',
    onPress: () => navigation.navigate('StockLevels', { isLow: true }),
  };
  const lowStockText = t('lowStock.productCount', { count: lowStockCount });

  // A technician gets no `overdueTotal`, and a single tile would leave half of its row empty.
  if (!overdueTotal) {
    return (
      <Card isList>
        <ListRow {...lowStock} title={t('lowStock.label')} subtitle={lowStockText} />
      </Card>
    );
  }
  return (
    <Row gap="md" align="stretch">
      <StatTile
        icon={overdueCount > 0 ? 'alert-circle-outline' : 'check-circle-outline'}
        tone={overdueCount > 0 ? 'red' : 'green'}
        label={t('overdue.label')}
        value={formatMoney(overdueTotal)}
        caption={t('overdue.invoiceCount', { count: overdueCount })}
        onPress={() => navigation.navigate('Balances')}
      />
      <StatTile
        {...lowStock}
        label={t('lowStock.label')}
        value={lowStockText}
        caption={t('lowStock.caption')}
      />
    </Row>
  );
}

/** A failed refresh is reported above the last figures. Offline, the status banner reports it. */
export default function SummaryTiles({ query: { data, error } }) {
  const { t } = useTranslation('dashboard');
  const refreshScreen = useRefreshScreen();
  const isUnreachable = error?.code === 'server_unreachable';
  if (!data && !error) return <Skeleton rowCount={1} />;
  if (!data && isUnreachable) return <EmptyCard message={t('figuresNotDownloaded')} />;
  return (
    <>
      {!isUnreachable && <ErrorNotice error={error} onRetry={refreshScreen} />}
      {data && <Tiles dashboard={data} />}
    </>
  );
}
