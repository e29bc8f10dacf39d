import { useTranslation } from 'react-i18next';

import { Card, ListRow, Notice } from '../../../components';
import { DELIVERY_STATE_ICONS } from '../../../constants/messages';
import { formatInstant } from '../../../utils/dates';
import { getDeliveryState } from '../../../utils/messages';
import { joinDetails } from '../../../utils/text';

/** The message's status, and why it has not reached the customer. */
export default function DeliveryCard({ message }) {
  const { t } = useTranslation('messages');
  const state = getDeliveryState(message);
  const { icon, tone } = DELIVERY_STATE_ICONS[state];
  const explanation = [
    message.failureCode && t(`failures.${message.failureCode}`),
    state === 'queued' && t('detail.queuedNotice'),
    state === 'simulated' && t('demoNotice'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Card isList>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`statuses.${state}`)}
        subtitle={joinDetails(
          formatInstant(message.sentAt ?? message.createdAt),
          message.authorName,
        )}
      />
      {Boolean(explanation) && <Notice isBanner tone={tone} text={explanation} />}
    </Card>
  );
}
