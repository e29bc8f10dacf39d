import { Card, ContractRow } from '../../../components';
import { useCustomerContracts } from '../../../hooks/contracts/useContracts';
import { findCoverageError } from '../../../utils/coverage';
import { getToday } from '../../../utils/dates';

/** The contracts that cover `device` today, if any. */
export default function DeviceContractsCard({ device }) {
  const contracts = useCustomerContracts(device.customerId).filter(
    (contract) => !findCoverageError(contract, { deviceId: device.id, date: getToday() }),
  );
  if (contracts.length === 0) return null;
  return (
    <Card isList>
      {contracts.map((contract) => (
        <ContractRow key={contract.id} contract={contract} />
      ))}
    </Card>
  );
}
