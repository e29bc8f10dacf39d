import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import { CardList, Screen } from '../../../components';
import { BUCKET_TONES } from '../../../constants/payments';
import { useBalanceList, useOpenDocumentList } from '../../../hooks/payments/useBalances';
import AgeingCard from './AgeingCard';
import OpenDocumentRow from './OpenDocumentRow';
import ReminderBar from './ReminderBar';

function getPartyFilters({ customerId, supplierId }) {
  if (supplierId) return { supplierId };
  return customerId ? { customerId } : { hasCustomer: false };
}

function sortByBucket(documents) {
  return sortBy(documents, ({ bucket }) => Object.keys(BUCKET_TONES).indexOf(bucket));
}

/** Params: `name`, and `customerId` or `supplierId`. With neither: receipts without a customer. */
export default function PartyBalanceScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const { customerId, supplierId, name } = route.params;
  const ledger = supplierId ? 'payables' : 'receivables';
  const filters = getPartyFilters(route.params);
  const { totals } = useBalanceList(ledger, filters);
  const documents = useOpenDocumentList(ledger, filters);
  const list = { ...documents, items: documents.items && sortByBucket(documents.items) };

  return (
    <Screen
      title={name}
      subtitle={t(`${ledger}.title`)}
      actions={[
        customerId && {
          icon: 'card-account-details-outline',
          label: t('receivables.openCustomer'),
          onPress: () => navigation.navigate('CustomerDetail', { customerId }),
        },
      ]}
    >
      <CardList
        list={list}
        header={
          totals?.documentCount > 0 && (
            <AgeingCard isCompact label={t('balance.toPay')} totals={totals} />
          )
        }
        getHeading={({ bucket }) => t(`buckets.${bucket}`)}
        renderItem={(document) => <OpenDocumentRow ledger={ledger} document={document} />}
        emptyState={{
          icon: 'check-circle-outline',
          tone: 'green',
          title: t('settledTitle'),
          message: t('settledMessage'),
        }}
      />
      {Boolean(customerId) && <ReminderBar customerId={customerId} />}
    </Screen>
  );
}
