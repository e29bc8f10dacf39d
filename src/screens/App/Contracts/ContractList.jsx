import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContractRow, PagedList } from '../../../components';
import { CONTRACT_ICON } from '../../../constants/contracts';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useContractList } from '../../../hooks/contracts/useContracts';
import { useHasRole } from '../../../stores/sessionStore';

/** The contracts of `customer`, or of all customers if that is absent. */
export default function ContractList({ customer, filters, onClearFilters }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const canCreate = useHasRole(OFFICE_ROLES);
  return (
    <PagedList
      list={useContractList({ ...filters, customerId: customer?.id })}
      renderItem={(contract) => <ContractRow contract={contract} showsCustomer={!customer} />}
      emptyState={{
        icon: CONTRACT_ICON,
        title: t('emptyTitle'),
        message: t(canCreate ? 'emptyMessage' : 'readOnlyEmptyMessage'),
      }}
      createAction={
        canCreate && {
          label: t('new'),
          onPress: () => navigation.navigate('ContractEditor', { customer }),
        }
      }
      isArchive={filters?.isArchived}
      onClearFilters={onClearFilters}
    />
  );
}
