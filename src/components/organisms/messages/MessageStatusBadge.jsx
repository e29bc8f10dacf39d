import { useTranslation } from 'react-i18next';

import { DELIVERY_STATE_ICONS } from '../../../constants/messages';
import { getDeliveryState } from '../../../utils/messages';
import Badge from '../../atoms/Badge';

export default function MessageStatusBadge({ message }) {
  const { t } = useTranslation('messages');
  const state = getDeliveryState(message);
  return <Badge label={t(`statuses.${state}`)} tone={DELIVERY_STATE_ICONS[state].tone} />;
}
