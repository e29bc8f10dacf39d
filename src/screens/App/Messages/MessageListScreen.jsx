import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  FilterChip,
  MessageRow,
  PagedList,
  Screen,
  SearchField,
} from '../../../components';
import { MESSAGE_CHANNELS, MESSAGE_KINDS, MESSAGE_STATUSES } from '../../../constants/messages';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useSearch } from '../../../hooks/common/useSearch';
import { useMessageList } from '../../../hooks/messages/useMessages';
import { useHasRole } from '../../../stores/sessionStore';
import RecipientPicker from './RecipientPicker';

function renderMessage(message) {
  return <MessageRow showsCustomer message={message} />;
}

function MessageFilterBar({ filters, onChange }) {
  const { t } = useTranslation('messages');
  const readsAllKinds = useHasRole(OFFICE_ROLES);

  function renderFilter(name, values, labelGroup) {
    return (
      <FilterChip
        label={t(`fields.${name}`)}
        options={values.map((value) => ({ value, label: t(`${labelGroup}.${value}`) }))}
        value={filters[name]}
        onChange={(value) => onChange({ ...filters, [name]: value })}
      />
    );
  }

  return (
    <ChipRow>
      {renderFilter('status', MESSAGE_STATUSES, 'statuses')}
      {renderFilter('channel', MESSAGE_CHANNELS, 'channels')}
      {readsAllKinds && renderFilter('kind', MESSAGE_KINDS, 'kinds')}
    </ChipRow>
  );
}

/** The filters live in `route.params.filters`, so another screen can open a filtered log. */
export default function MessageListScreen({ navigation, route }) {
  const { t } = useTranslation('messages');
  const search = useSearch();
  const recipientPicker = useDisclosure();
  const filters = route.params?.filters ?? {};
  const list = useMessageList({ ...filters, q: search.q });
  const isFiltered = Boolean(search.q) || Object.values(filters).some(Boolean);
  const setFilters = (newFilters) => navigation.setParams({ filters: newFilters });

  function clearFilters() {
    search.changeText('');
    setFilters({});
  }

  return (
    <Screen
      title={t('title')}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      {(isFiltered || list.items?.length !== 0) && (
        <MessageFilterBar filters={filters} onChange={setFilters} />
      )}
      <PagedList
        list={list}
        renderItem={renderMessage}
        emptyState={{
          icon: 'message-text-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={{ label: t('new'), onPress: recipientPicker.open }}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
      {recipientPicker.isOpen && <RecipientPicker onClose={recipientPicker.close} />}
    </Screen>
  );
}
