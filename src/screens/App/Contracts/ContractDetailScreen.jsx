import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, TopTabs } from '../../../components';
import { CONTRACT_ICON } from '../../../constants/contracts';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useArchiveAction } from '../../../hooks/common/useArchive';
import { useOfflineContract, useUpdateContract } from '../../../hooks/contracts/useContracts';
import { useHasRole } from '../../../stores/sessionStore';
import InvoicesTab from './InvoicesTab';
import TermsTab from './TermsTab';
import VisitsTab from './VisitsTab';

function ContractDetail({ contract }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const canEdit = useHasRole(OFFICE_ROLES);
  const contractId = contract.id;
  const archiveAction = useArchiveAction(contract, useUpdateContract(contractId).mutateAsync);

  return (
    <Screen
      title={t('contract')}
      subtitle={contract.customerName}
      actions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate('ContractEditor', { contractId }),
        },
      ]}
      menuActions={[canEdit && { ...archiveAction, needsConnection: true }]}
      hasBanner={false}
    >
      <TopTabs
        tabs={[
          {
            name: 'ContractTerms',
            label: t('tabs.terms'),
            icon: CONTRACT_ICON,
            content: <TermsTab contract={contract} />,
          },
          {
            name: 'ContractVisits',
            label: t('tabs.visits'),
            icon: 'wrench-outline',
            content: <VisitsTab contract={contract} />,
          },
          canEdit && {
            name: 'ContractInvoices',
            label: t('tabs.invoices'),
            icon: 'file-document-outline',
            content: <InvoicesTab contract={contract} />,
          },
        ]}
      />
    </Screen>
  );
}

export default function ContractDetailScreen({ route }) {
  const { t } = useTranslation('contracts');
  const query = useOfflineContract(route.params.contractId);
  return (
    <QueryBoundary query={query} screenTitle={t('contract')}>
      {(contract) => <ContractDetail key={contract.id} contract={contract} />}
    </QueryBoundary>
  );
}
