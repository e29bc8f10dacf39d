import { useTranslation } from 'react-i18next';

import { CONTRACT_STATUS_TONES } from '../../../constants/contracts';
import Badge from '../../atoms/Badge';

export default function ContractStatusBadge({ status }) {
  const { t } = useTranslation('contracts');
  return <Badge label={t(`statuses.${status}`)} tone={CONTRACT_STATUS_TONES[status]} />;
}
