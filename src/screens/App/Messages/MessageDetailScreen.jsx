import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  ErrorNotice,
  Icon,
  ListRow,
  QueryBoundary,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useMessage, useResendMessage } from '../../../hooks/messages/useMessages';
import { useHasRole } from '../../../stores/sessionStore';
import { formatRecipient } from '../../../utils/messages';
import DeliveryCard from './DeliveryCard';

const RECIPIENT_FAILURE_CODES = ['recipient_rejected', 'recipient_unavailable'];

function RelatedRecords({ message }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { customerId, orderId, invoiceId } = message;
  return (
    <Card isList>
      <ListRow
        icon="card-account-details-outline"
        title={message.customerName}
        subtitle={formatRecipient(message)}
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
      {orderId && (
        <ListRow
          icon="wrench-outline"
          title={t('detail.openOrder')}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      {invoiceId && (
        <ListRow
          icon="file-document-outline"
          title={t('detail.openInvoice')}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
        />
      )}
    </Card>
  );
}

function MessageContent({ message: { subject, body, attachmentName } }) {
  return (
    <Card>
      {Boolean(subject) && (
        <Text selectable role="heading" variant="heading">
          {subject}
        </Text>
      )}
      <Text selectable>{body}</Text>
      {Boolean(attachmentName) && (
        <Row gap="xs">
          <Icon name="paperclip" size={18} />
          <Text variant="label" color="textSecondary">
            {attachmentName}
          </Text>
        </Row>
      )}
    </Card>
  );
}

function ResendActions({ message }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const canEditCustomer = useHasRole(OFFICE_ROLES);
  const { mutate: resendMessage, isPending, error } = useResendMessage(message);
  const hasContactProblem =
    RECIPIENT_FAILURE_CODES.includes(message.failureCode) || error?.code === 'missing_contact';

  return (
    <ActionBar>
      <ErrorNotice error={error} />
      <Row align="stretch">
        {canEditCustomer && hasContactProblem && (
          <Button
            variant="outlined"
            label={t('detail.editContact')}
            onPress={() =>
              navigation.navigate('CustomerEditor', { customerId: message.customerId })
            }
          />
        )}
        <Button
          fill
          needsConnection
          icon="refresh"
          label={t('detail.resend')}
          isLoading={isPending}
          onPress={resendMessage}
        />
      </Row>
    </ActionBar>
  );
}

export default function MessageDetailScreen({ route }) {
  const { t } = useTranslation('messages');
  const query = useMessage(route.params.messageId);
  return (
    <QueryBoundary query={query} screenTitle={t('kinds.general')}>
      {(message) => (
        <Screen title={t(`kinds.${message.kind}`)} subtitle={t(`channels.${message.channel}`)}>
          <ScrollContent isRefreshable>
            <DeliveryCard message={message} />
            <RelatedRecords message={message} />
            <MessageContent message={message} />
          </ScrollContent>
          {message.status === 'failed' && <ResendActions message={message} />}
        </Screen>
      )}
    </QueryBoundary>
  );
}
