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
import { useListFilters } from '../../../hooks/common/useListFilters';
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
        onChange={(value) => onChange({ [name]: value })}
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

/** Params: `filters`, with the query parameters of `GET /messages`. */
export default function MessageListScreen() {
  const { t } = useTranslation('messages');
  const { search, filters, isFiltered, changeFilters, clearFilters } = useListFilters();
  const recipientPicker = useDisclosure();
  const list = useMessageList(filters);

  return (
    <Screen
      title={t('title')}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      {(isFiltered || list.items?.length !== 0) && (
        <MessageFilterBar filters={filters} onChange={changeFilters} />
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
        onClearFilters={clearFilters}
      />
      {recipientPicker.isOpen && <RecipientPicker onClose={recipientPicker.close} />}
    </Screen>
  );
}
