import { useTranslation } from 'react-i18next';

import { Screen, SearchField, TopTabs } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useSearch } from '../../../hooks/common/useSearch';
import PayablesTab from './PayablesTab';
import ReceivablesTab from './ReceivablesTab';

export default function BalancesScreen() {
  const { t } = useTranslation('payments');
  const search = useSearch();
  const searchField = useDisclosure();

  function closeSearch() {
    search.changeText('');
    searchField.close();
  }

  const tabProps = { q: search.q, onClearFilters: search.q ? closeSearch : undefined };
  return (
    <Screen
      hasBanner={false}
      title={t('balances')}
      actions={[
        searchField.isOpen
          ? { icon: 'magnify-close', label: t('search.close'), onPress: closeSearch }
          : { icon: 'magnify', label: t('search.open'), onPress: searchField.open },
      ]}
      headerContent={
        searchField.isOpen && (
          <SearchField autoFocus search={search} placeholder={t('search.placeholder')} />
        )
      }
    >
      <TopTabs
        tabs={[
          {
            name: 'ReceivablesTab',
            label: t('receivables.title'),
            icon: 'arrow-bottom-left',
            content: <ReceivablesTab {...tabProps} />,
          },
          {
            name: 'PayablesTab',
            label: t('payables.title'),
            icon: 'arrow-top-right',
            content: <PayablesTab {...tabProps} />,
          },
        ]}
      />
    </Screen>
  );
}
