import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DeviceRow,
  EmptyCard,
  ListRow,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
  Section,
} from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useArchiveAction } from '../../../hooks/common/useArchive';
import { useContract, useUpdateContract } from '../../../hooks/contracts/useContracts';
import { useHasRole } from '../../../stores/sessionStore';
import { countDaysUntil } from '../../../utils/dates';
import ContractTerms from './ContractTerms';

const EXPIRY_WARNING_DAY_COUNT = 30;

function ExpiryNotice({ contract: { status, end } }) {
  const { t } = useTranslation('contracts');
  if (status !== 'active' || !end) return null;
  const dayCount = countDaysUntil(end);
  if (dayCount > EXPIRY_WARNING_DAY_COUNT) return null;
  const text = dayCount > 0 ? t('endsInDays', { count: dayCount }) : t('endsToday');
  return <Notice tone="amber" icon="calendar-alert" text={text} />;
}

function ContractDetail({ contract, onRefresh }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const canEdit = useHasRole(OFFICE_ROLES);
  const { id: contractId, customerId, devices } = contract;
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
    >
      <ScrollContent onRefresh={onRefresh}>
        <ExpiryNotice contract={contract} />
        <ContractTerms contract={contract} />
        <Card isList>
          <ListRow
            icon="account-outline"
            title={contract.customerName}
            subtitle={t('customers:customer')}
            onPress={() => navigation.navigate('CustomerDetail', { customerId })}
          />
        </Card>
        <Section title={t('fields.devices')}>
          {devices.length > 0 ? (
            <Card isList>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </Card>
          ) : (
            <EmptyCard message={t('coversAllDevices')} />
          )}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export default function ContractDetailScreen({ route }) {
  const { t } = useTranslation('contracts');
  const query = useContract(route.params.contractId);
  return (
    <QueryBoundary query={query} screenTitle={t('contract')}>
      {(contract) => <ContractDetail contract={contract} onRefresh={query.refetch} />}
    </QueryBoundary>
  );
}
