import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  EmptyCard,
  FieldMessage,
  IconButton,
  ListRow,
  Row,
  Section,
  useFormField,
} from '../../../components';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../../constants/checklists';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { joinDetails } from '../../../utils/text';
import ChecklistItemSheet from './ChecklistItemSheet';

/** Adds, edits, reorders and removes the form's `items`. */
export default function ChecklistItemsField() {
  const { t } = useTranslation('checklists', { keyPrefix: 'items' });
  const { value: items, setValue: setItems, errorText } = useFormField('items');
  const newItemSheet = useDisclosure();
  const [editedItem, setEditedItem] = useState(null);
  const otherItems = items.filter((item) => item !== editedItem);

  function moveItem(item, newIndex) {
    const reorderedItems = items.filter((other) => other !== item);
    reorderedItems.splice(newIndex, 0, item);
    setItems(reorderedItems);
  }

  function renderItem(item, index) {
    const { label, type, unit } = item;
    return (
      <Row key={label} gap="none">
        <Column fill>
          <ListRow
            title={label}
            subtitle={joinDetails(t(`types.${type}`), unit)}
            trailing={null}
            onPress={() => setEditedItem(item)}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('moveUp', { label })}
          disabled={index === 0}
          onPress={() => moveItem(item, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('moveDown', { label })}
          disabled={index === items.length - 1}
          onPress={() => moveItem(item, index + 1)}
        />
      </Row>
    );
  }

  return (
    <>
      <Section title={t('title')}>
        {items.length > 0 ? (
          <Card isList>{items.map(renderItem)}</Card>
        ) : (
          <EmptyCard message={t('empty')} />
        )}
        <FieldMessage
          errorText={errorText}
          hint={items.length >= MAX_CHECKLIST_ITEM_COUNT && t('limit')}
        />
      </Section>
      <Button
        variant="tonal"
        icon="plus"
        label={t('add')}
        disabled={items.length >= MAX_CHECKLIST_ITEM_COUNT}
        onPress={newItemSheet.open}
      />
      {newItemSheet.isOpen && (
        <ChecklistItemSheet
          otherItems={items}
          onSubmit={(newItem) => setItems([...items, newItem])}
          onClose={newItemSheet.close}
        />
      )}
      {editedItem && (
        <ChecklistItemSheet
          item={editedItem}
          otherItems={otherItems}
          onSubmit={(newItem) =>
            setItems(items.map((item) => (item === editedItem ? newItem : item)))
          }
          onRemove={() => setItems(otherItems)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
