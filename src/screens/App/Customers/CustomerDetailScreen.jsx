import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, TopTabs } from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useArchiveAction } from '../../../hooks/common/useArchive';
import { useCustomer, useCustomerWrites } from '../../../hooks/customers/useCustomers';
import { useHasRole } from '../../../stores/sessionStore';
import { formatNip } from '../../../utils/contactDetails';
import { joinDetails } from '../../../utils/text';
import CustomerDetailsTab from './CustomerDetailsTab';
import CustomerDevicesTab from './CustomerDevicesTab';

function CustomerCard({ customer }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const canEdit = useHasRole(OFFICE_ROLES);
  const { updateCustomer } = useCustomerWrites();
  const archiveAction = useArchiveAction(customer, (changes) => updateCustomer(customer, changes));

  return (
    <Screen
      title={customer.name}
      subtitle={joinDetails(
        customer.isArchived && t('archive.title'),
        customer.nip && `NIP ${formatNip(customer.nip)}`,
        customer.city,
      )}
      actions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate('CustomerEditor', { customerId: customer.id }),
        },
      ]}
      menuActions={[canEdit && archiveAction]}
      hasBanner={false}
    >
      <TopTabs
        tabs={[
          {
            name: 'Details',
            label: t('tabs.details'),
            icon: 'card-account-details-outline',
            content: <CustomerDetailsTab customer={customer} />,
          },
          {
            name: 'CustomerDevices',
            label: t('tabs.devices'),
            icon: 'devices',
            content: <CustomerDevicesTab customer={customer} />,
          },
        ]}
      />
    </Screen>
  );
}

export default function CustomerDetailScreen({ route }) {
  const { t } = useTranslation('customers');
  return (
    <QueryBoundary query={useCustomer(route.params.customerId)} screenTitle={t('customer')}>
      {(customer) => <CustomerCard customer={customer} />}
    </QueryBoundary>
  );
}
