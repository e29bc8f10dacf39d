import { useTranslation } from 'react-i18next';

import { Amount, BottomSheet, Card, Column, Icon, ListRow, Row, Text } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { formatRecipient } from '../../../utils/messages';

/** A customer who will get `reminder`. It opens the text of the message. */
export default function RecipientRow({ reminder, channel }) {
  const { t } = useTranslation('payments');
  const sheet = useDisclosure();
  const { customerName, recipient, overdueTotal, invoiceIds, subject, body } = reminder;
  const contact = formatRecipient({ channel, recipient });
  return (
    <>
      <ListRow
        title={customerName}
        subtitle={contact}
        trailing={
          <Row gap="xs">
            <Column align="flex-end">
              <Amount value={overdueTotal} variant="bodyStrong" />
              <Text variant="small" color="textSecondary">
                {t('documentCount', { count: invoiceIds.length })}
              </Text>
            </Column>
            <Icon name="chevron-right" />
          </Row>
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={customerName} subtitle={contact} onClose={sheet.close}>
          <Card>
            {channel === 'email' && <Text variant="bodyStrong">{subject}</Text>}
            <Text selectable>{body}</Text>
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
