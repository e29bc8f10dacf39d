import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, TopTabs } from '../../../components';
import { CONTRACT_ICON } from '../../../constants/contracts';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useArchiveAction } from '../../../hooks/common/useArchive';
import { useCustomer, useCustomerWrites } from '../../../hooks/customers/useCustomers';
import { useHasRole } from '../../../stores/sessionStore';
import { formatNipDetail } from '../../../utils/contactDetails';
import { joinDetails } from '../../../utils/text';
import ContractList from '../Contracts/ContractList';
import CustomerDetailsTab from './CustomerDetailsTab';
import CustomerDevicesTab from './CustomerDevicesTab';
import HistoryTab from './History/HistoryTab';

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
        formatNipDetail(customer.nip),
        customer.city,
      )}
      actions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate('CustomerEditor', { customerId: customer.id }),
        },
      ]}
      menuActions={[
        {
          icon: 'devices',
          label: t('devices:new'),
          onPress: () => navigation.navigate('DeviceEditor', { customer }),
        },
        canEdit && {
          icon: CONTRACT_ICON,
          label: t('contracts:new'),
          needsConnection: true,
          onPress: () => navigation.navigate('ContractEditor', { customer }),
        },
        canEdit && archiveAction,
      ]}
      hasBanner={false}
    >
      <TopTabs
        tabs={[
          {
            name: 'History',
            label: t('tabs.history'),
            icon: 'timeline-text-outline',
            content: <HistoryTab customer={customer} />,
          },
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
          {
            name: 'CustomerContracts',
            label: t('contracts:title'),
            icon: CONTRACT_ICON,
            content: <ContractList customer={customer} />,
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
      {(customer) => <CustomerCard key={customer.id} customer={customer} />}
    </QueryBoundary>
  );
}
