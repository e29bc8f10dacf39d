import { useNavigation } from '@react-navigation/native';

import { CONTRACT_ICON, CONTRACT_STATUS_TONES } from '../../../constants/contracts';
import { formatContractPeriod } from '../../../utils/contracts';
import Amount from '../../atoms/Amount';
import Column from '../../atoms/Column';
import ListRow from '../../molecules/ListRow';
import ContractStatusBadge from './ContractStatusBadge';

/** Opens the contract. A technician's `contract` has no `monthlyNet`. */
export default function ContractRow({ contract, showsCustomer }) {
  const navigation = useNavigation();
  const period = formatContractPeriod(contract);
  return (
    <ListRow
      icon={CONTRACT_ICON}
      tone={CONTRACT_STATUS_TONES[contract.status]}
      title={showsCustomer ? contract.customerName : contract.title}
      subtitle={showsCustomer ? `${period}\n${contract.title}` : period}
      trailing={
        <Column align="flex-end" gap="xs">
          {Boolean(contract.monthlyNet) && (
            <Amount value={contract.monthlyNet} variant="bodyStrong" />
          )}
          <ContractStatusBadge status={contract.status} />
        </Column>
      }
      onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
    />
  );
}
