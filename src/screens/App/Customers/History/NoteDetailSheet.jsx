import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, NoteEditSheet, Row, Text } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useCanEditNote } from '../../../../hooks/notes/useNotes';
import { formatInstant } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';

/** The full text of the note in the timeline `entry`. */
export default function NoteDetailSheet({ entry, onClose }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const canEdit = useCanEditNote(entry);
  const editSheet = useDisclosure();

  function openOrder() {
    onClose();
    navigation.navigate('OrderDetail', { orderId: entry.orderId });
  }

  if (editSheet.isOpen) {
    return <NoteEditSheet noteId={entry.id} text={entry.title} onClose={onClose} />;
  }
  return (
    <BottomSheet
      icon="note-text-outline"
      tone="amber"
      title={t('history.note')}
      subtitle={joinDetails(entry.authorName, formatInstant(entry.occurredAt))}
      footer={
        (canEdit || entry.orderId) && (
          <Row align="stretch">
            {canEdit && (
              <Button
                fill
                variant="outlined"
                label={t('orders:notes.edit')}
                onPress={editSheet.open}
              />
            )}
            {entry.orderId && (
              <Button
                fill
                variant="tonal"
                label={t('messages:detail.openOrder')}
                onPress={openOrder}
              />
            )}
          </Row>
        )
      }
      onClose={onClose}
    >
      <Text selectable>{entry.title}</Text>
    </BottomSheet>
  );
}
