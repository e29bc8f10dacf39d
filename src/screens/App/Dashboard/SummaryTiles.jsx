import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyCard, ErrorNotice, Row, Skeleton, StatTile } from '../../../components';
import { formatMoney } from '../../../utils/formatNumbers';

function Tiles({ dashboard: { overdueTotal, overdueCount, lowStockCount } }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      {Boolean(overdueTotal) && (
        <StatTile
          icon={overdueCount > 0 ? 'alert-circle-outline' : 'check-circle-outline'}
          tone={overdueCount > 0 ? 'red' : 'green'}
          label={t('overdue.label')}
          value={formatMoney(overdueTotal)}
          caption={t('overdue.invoiceCount', { count: overdueCount })}
          onPress={() => navigation.navigate('Balances')}
        />
      )}
      <StatTile
        icon="package-variant-closed"
        tone={lowStockCount > 0 ? 'amber' : 'green'}
        label={t('lowStock.label')}
        value={t('lowStock.productCount', { count: lowStockCount })}
        caption={t('lowStock.caption')}
        onPress={() => navigation.navigate('StockLevels', { isLow: true })}
      />
    </Row>
  );
}

/** A failed refresh is reported above the last figures. Offline, the status banner reports it. */
export default function SummaryTiles({ query: { data, error, refetch } }) {
  const { t } = useTranslation('dashboard');
  const isUnreachable = error?.code === 'server_unreachable';
  if (!data && !error) return <Skeleton rowCount={1} />;
  if (!data && isUnreachable) return <EmptyCard message={t('figuresNotDownloaded')} />;
  return (
    <>
      {!isUnreachable && (
        <ErrorNotice error={error} action={{ label: t('actions.retry'), onPress: refetch }} />
      )}
      {data && <Tiles dashboard={data} />}
    </>
  );
}
