import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Card,
  Column,
  IconButton,
  NoteEditSheet,
  NoteSheet,
  PagedList,
  Row,
  SyncMark,
  Text,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useDraft } from '../../../../hooks/common/useDraft';
import { getNoteDraftKey, useCanEditNote, useNoteList } from '../../../../hooks/notes/useNotes';
import { spacing } from '../../../../themes';
import { formatInstant } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';

function NoteCard({ note, onEdit }) {
  const { t } = useTranslation('orders');
  const canEdit = useCanEditNote(note);
  return (
    <Card style={styles.note}>
      <Row align="flex-start">
        <Column fill gap="sm">
          <Text selectable>{note.text}</Text>
          <Row>
            <Text variant="caption" color="textSecondary">
              {joinDetails(note.authorName, formatInstant(note.createdAt))}
            </Text>
            <SyncMark syncState={note.syncState} />
          </Row>
        </Column>
        {canEdit && (
          <IconButton icon="pencil-outline" size={20} label={t('notes.edit')} onPress={onEdit} />
        )}
      </Row>
    </Card>
  );
}

export default function NotesTab({ order }) {
  const { t } = useTranslation('orders');
  const sheet = useDisclosure(useDraft(getNoteDraftKey(order)).isRestored);
  const [editedNote, setEditedNote] = useState(null);
  return (
    <>
      <PagedList
        isPlain
        list={useNoteList({ orderId: order.id })}
        renderItem={(note) => <NoteCard note={note} onEdit={() => setEditedNote(note)} />}
        emptyState={{
          icon: 'note-text-outline',
          title: t('notes.emptyTitle'),
          message: t('notes.emptyMessage'),
        }}
      />
      {order.canEdit && (
        <ActionBar>
          <Button icon="plus" label={t('notes.add')} onPress={sheet.open} />
        </ActionBar>
      )}
      {sheet.isOpen && (
        <NoteSheet
          customer={{ id: order.customerId, name: order.customerName }}
          order={order}
          onClose={sheet.close}
        />
      )}
      {editedNote && (
        <NoteEditSheet
          noteId={editedNote.id}
          text={editedNote.text}
          onClose={() => setEditedNote(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: spacing.lg, marginTop: spacing.md } });
