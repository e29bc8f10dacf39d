import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, EmptyCard, ErrorNotice, OrderRow, Section, Skeleton } from '../../../components';
import { useRefreshScreen } from '../../../hooks/common/useRefresh';

const MAX_ROW_COUNT = 8;

function OrderRows({ list, emptyMessage }) {
  const { t } = useTranslation();
  const refreshScreen = useRefreshScreen();
  if (!list.items && list.error) return <ErrorNotice error={list.error} onRetry={refreshScreen} />;
  if (!list.items) return <Skeleton rowCount={3} />;
  if (list.items.length === 0) {
    return <EmptyCard message={list.isIncomplete ? t('states.onlyDownloaded') : emptyMessage} />;
  }
  return (
    <Card isList>
      {list.items.slice(0, MAX_ROW_COUNT).map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Card>
  );
}

/** The first rows of `list`, with a link to the Orders tab under the same `filters`. */
export default function OrderSection({ title, list, filters, totalCount, emptyMessage }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  // A complete list also counts the orders that are not synced yet.
  const jobCount = list.hasNextPage ? totalCount : list.items?.length;
  const action = jobCount > 0 && {
    label: t('seeAll', { jobCount }),
    onPress: () => navigation.navigate('Orders', { filters }),
  };
  return (
    <Section title={title} action={action}>
      <OrderRows list={list} emptyMessage={emptyMessage} />
    </Section>
  );
}
