import { useSearch } from '../../../hooks/common/useSearch';
import Button from '../../atoms/Button';
import ActionBar from '../../molecules/ActionBar';
import KeyboardSafeArea from '../../molecules/KeyboardSafeArea';
import Overlay from '../../molecules/Overlay';
import SearchField from '../../molecules/SearchField';
import PagedList from './PagedList';
import Screen from './Screen';

function PickerScreen({
  title,
  searchPlaceholder,
  useList,
  filters,
  renderItem,
  emptyState,
  createAction,
  onClose,
}) {
  const search = useSearch();
  const list = useList({ ...filters, q: search.q });
  return (
    <KeyboardSafeArea>
      <Screen
        title={title}
        navigationIcon="close"
        onClose={onClose}
        headerContent={<SearchField search={search} placeholder={searchPlaceholder} />}
      >
        <PagedList
          list={list}
          renderItem={renderItem}
          emptyState={emptyState}
          onClearFilters={search.q && (() => search.changeText(''))}
        />
        {createAction && (
          <ActionBar>
            <Button
              icon="plus"
              variant="tonal"
              label={createAction.label}
              onPress={() => createAction.onPress(search.text.trim())}
            />
          </ActionBar>
        )}
      </Screen>
    </KeyboardSafeArea>
  );
}

/**
 * A full-screen search over the list hook `useList`, open while it is mounted.
 * `createAction.onPress` gets the search text, to start a new record from it.
 */
export default function RecordPicker(props) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <PickerScreen {...props} />
    </Overlay>
  );
}
