import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../../hooks/common/useBottomInset';
import {
  usePullToRefresh,
  useRefetchOnFocus,
  useRefreshScreen,
} from '../../../hooks/common/useRefresh';
import { useStyles } from '../../../themes/useStyles';
import CreateButton, { CREATE_BUTTON_CLEARANCE } from '../../molecules/CreateButton';
import EmptyState from '../../molecules/EmptyState';
import ErrorState from '../../molecules/ErrorState';
import Skeleton from '../../molecules/Skeleton';

const DISABLED = { disabled: true };

function getItemId(item) {
  return item.id;
}

function ListState({ list, emptyState, createAction, isArchive, onClearFilters }) {
  const { t } = useTranslation();
  const refreshScreen = useRefreshScreen();
  if (!list.items)
    return list.error ? <ErrorState error={list.error} onRetry={refreshScreen} /> : <Skeleton />;

  const offlineProps = list.isIncomplete && { message: t('states.onlyDownloaded') };
  if (isArchive) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('archive.emptyTitle')}
        message={t('archive.emptyMessage')}
        action={{ label: t('archive.hide'), variant: 'outlined', onPress: onClearFilters }}
        {...offlineProps}
      />
    );
  }
  if (onClearFilters) {
    const action = {
      label: t('actions.clearFilters'),
      variant: 'outlined',
      onPress: onClearFilters,
    };
    return (
      <EmptyState
        icon="magnify"
        title={t('states.noResultsTitle')}
        message={t('states.noResultsMessage')}
        action={action}
        {...offlineProps}
      />
    );
  }
  const notDownloadedProps = list.isIncomplete && {
    icon: 'cloud-off-outline',
    tone: undefined,
    title: t('states.nothingDownloadedTitle'),
  };
  return (
    <EmptyState
      action={createAction && { icon: 'plus', ...createAction }}
      {...emptyState}
      {...notDownloadedProps}
      {...offlineProps}
    />
  );
}

/**
 * A virtualised `list` from `usePagedList`, with all its states. `emptyState` holds the props of
 * `EmptyState`. Pass `onClearFilters` only while a search or filter is active. `createAction`,
 * `{ label, onPress }`, is the floating button and the empty state's button. `isPlain` leaves out
 * the rows' background and divider. A pull refreshes the whole screen if `isRefreshable` is true.
 * With `isArchive`, the empty state describes the archive, and `onClearFilters` must leave it.
 */
export default function PagedList({
  list,
  renderItem,
  keyExtractor = getItemId,
  getItemType,
  header,
  isPlain,
  isRefreshable = true,
  ...stateProps
}) {
  const styles = useStyles(createStyles);
  const pullToRefresh = usePullToRefresh();
  const refreshProps = isRefreshable && pullToRefresh;
  const paddingBottom = useBottomInset() + CREATE_BUTTON_CLEARANCE;
  useRefetchOnFocus();
  const renderRow = useCallback(
    ({ item, index }) => <View style={!isPlain && styles.row}>{renderItem(item, index)}</View>,
    [renderItem, isPlain, styles],
  );
  const hasItems = list.items?.length > 0;
  const { createAction, onClearFilters } = stateProps;
  const showsEmptyState = list.items?.length === 0 && !onClearFilters;

  return (
    <>
      <FlashList
        {...refreshProps}
        data={list.items}
        renderItem={renderRow}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        onEndReached={list.fetchNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListState list={list} {...stateProps} />}
        ListFooterComponent={list.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
        maintainVisibleContentPosition={DISABLED}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={hasItems ? { paddingBottom } : styles.stateContent}
      />
      {createAction && !showsEmptyState && <CreateButton {...createAction} />}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
    },
    stateContent: { flexGrow: 1 },
  });
