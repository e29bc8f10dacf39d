import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, NoteSheet } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useCustomerTimeline } from '../../../../hooks/customers/useCustomerHistory';
import { formatMonth } from '../../../../utils/dates';
import HistoryHeader from './HistoryHeader';
import NoteDetailSheet from './NoteDetailSheet';
import TimelineRow from './TimelineRow';

// A note has no screen of its own.
const RECORD_ROUTES = {
  order: { name: 'OrderDetail', idParam: 'orderId' },
  sale: { name: 'InvoiceDetail', idParam: 'invoiceId' },
  delivery: { name: 'StockDocumentDetail', idParam: 'stockDocumentId' },
  device: { name: 'DeviceDetail', idParam: 'deviceId' },
  contract: { name: 'ContractDetail', idParam: 'contractId' },
  message: { name: 'MessageDetail', idParam: 'messageId' },
};

export default function HistoryTab({ customer }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [kind, setKind] = useState(undefined);
  const [openedNote, setOpenedNote] = useState(null);
  const newNoteSheet = useDisclosure();
  const list = useCustomerTimeline(customer.id, kind);

  function openEntry(entry) {
    const route = RECORD_ROUTES[entry.kind];
    if (route) navigation.navigate(route.name, { [route.idParam]: entry.id });
    else setOpenedNote(entry);
  }

  // Any other filter would hide the new note.
  function addNote() {
    if (kind !== 'note') setKind(undefined);
    newNoteSheet.open();
  }

  return (
    <>
      <CardList
        list={list}
        header={
          <HistoryHeader
            customer={customer}
            hasFilters={Boolean(kind) || list.items?.length !== 0}
            kind={kind}
            onChangeKind={setKind}
            onAddNote={addNote}
          />
        }
        getHeading={({ date }) => formatMonth(date)}
        renderItem={(entry) => <TimelineRow entry={entry} onPress={() => openEntry(entry)} />}
        emptyState={{
          icon: 'timeline-text-outline',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
        }}
        createAction={{
          label: t('orders:new'),
          isExtended: true,
          onPress: () => navigation.navigate('OrderEditor', { customer }),
        }}
        onClearFilters={kind && (() => setKind(undefined))}
      />
      {newNoteSheet.isOpen && <NoteSheet customer={customer} onClose={newNoteSheet.close} />}
      {openedNote && <NoteDetailSheet entry={openedNote} onClose={() => setOpenedNote(null)} />}
    </>
  );
}
