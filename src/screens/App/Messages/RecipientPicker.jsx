import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CustomerRow, RecordPicker } from '../../../components';
import { useCustomerList } from '../../../hooks/customers/useCustomers';

/** Opens the composer for the chosen customer. */
export default function RecipientPicker({ onClose }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();

  function openComposer(customer) {
    onClose();
    navigation.navigate('MessageComposer', { customerId: customer.id });
  }

  return (
    <RecordPicker
      title={t('choose')}
      searchPlaceholder={t('searchPlaceholder')}
      useList={useCustomerList}
      renderItem={(customer) => (
        <CustomerRow customer={customer} onPress={() => openComposer(customer)} />
      )}
      emptyState={{ icon: 'account-group-outline', title: t('emptyTitle') }}
      onClose={onClose}
    />
  );
}
