import { useTranslation } from 'react-i18next';

import { Card, MessageRow, Section } from '../../../../components';
import { useMessageList } from '../../../../hooks/messages/useMessages';

/** The messages about an invoice, with their delivery status. */
export default function MessagesSection({ invoiceId }) {
  const { t } = useTranslation('invoices');
  const { items: messages = [] } = useMessageList({ invoiceId });
  if (messages.length === 0) return null;
  return (
    <Section title={t('detail.messages')}>
      <Card isList>
        {messages.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </Card>
    </Section>
  );
}
