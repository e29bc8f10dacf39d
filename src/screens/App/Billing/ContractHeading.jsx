import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components';
import { CONTRACT_ICON } from '../../../constants/contracts';

/** The first row of a card in a billing run. It opens the contract. */
export default function ContractHeading({
  item: { contractId, contractTitle, customerName },
  tone,
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CONTRACT_ICON}
      tone={tone}
      title={customerName}
      subtitle={contractTitle}
      onPress={() => navigation.navigate('ContractDetail', { contractId })}
    />
  );
}
