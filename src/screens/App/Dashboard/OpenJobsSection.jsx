import { useTranslation } from 'react-i18next';

import { Card, EmptyCard, ErrorNotice, OrderRow, Section, Skeleton } from '../../../components';

const MAX_ROW_COUNT = 8;

function OpenJobs({ list }) {
  const { t } = useTranslation('dashboard');
  if (!list.items && list.error)
    return (
      <ErrorNotice
        error={list.error}
        action={{ label: t('actions.retry'), onPress: list.refetch }}
      />
    );
  if (!list.items) return <Skeleton rowCount={3} />;
  if (list.items.length === 0) return <EmptyCard message={t('noOpenJobs')} />;
  return (
    <Card isList>
      {list.items.slice(0, MAX_ROW_COUNT).map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Card>
  );
}

export default function OpenJobsSection({ list, totalCount, onSeeAll }) {
  const { t } = useTranslation('dashboard');
  // A complete list also counts the orders that are not synced yet.
  const jobCount = list.hasNextPage ? totalCount : list.items?.length;
  return (
    <Section
      title={t('openJobs')}
      action={jobCount > 0 && { label: t('seeAll', { jobCount }), onPress: onSeeAll }}
    >
      <OpenJobs list={list} />
    </Section>
  );
}
