import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Text } from '../../../../components';
import { formatInstant } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';

/** The full text of the note in the timeline `entry`. */
export default function NoteDetailSheet({ entry, onClose }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();

  function openOrder() {
    onClose();
    navigation.navigate('OrderDetail', { orderId: entry.orderId });
  }

  return (
    <BottomSheet
      icon="note-text-outline"
      tone="amber"
      title={t('history.note')}
      subtitle={joinDetails(entry.authorName, formatInstant(entry.occurredAt))}
      footer={
        entry.orderId && (
          <Button variant="tonal" label={t('messages:detail.openOrder')} onPress={openOrder} />
        )
      }
      onClose={onClose}
    >
      <Text selectable>{entry.title}</Text>
    </BottomSheet>
  );
}
