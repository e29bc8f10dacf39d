import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '../../../constants/messages';
import { formatInstant } from '../../../utils/dates';
import { collapseWhitespace } from '../../../utils/messages';
import Column from '../../atoms/Column';
import Text from '../../atoms/Text';
import ListRow from '../../molecules/ListRow';
import MessageStatusBadge from './MessageStatusBadge';

/** Opens the message. Its title is the channel, or the customer with `showsCustomer`. */
export default function MessageRow({ message, showsCustomer }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CHANNEL_ICONS[message.channel]}
      tone={message.status === 'failed' ? 'red' : undefined}
      title={showsCustomer ? message.customerName : t(`channels.${message.channel}`)}
      subtitle={message.subject ?? collapseWhitespace(message.body)}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text variant="small" color="textSecondary">
            {formatInstant(message.createdAt)}
          </Text>
          <MessageStatusBadge message={message} />
        </Column>
      }
      onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
    />
  );
}
