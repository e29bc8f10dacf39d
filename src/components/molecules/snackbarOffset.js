import { useFocusEffect } from '@react-navigation/native';
import omit from 'lodash/omit';
import { useCallback, useId } from 'react';
import { create } from 'zustand';

/** Clears the tab bar, or an action bar with one row of buttons. */
export const MIN_SNACKBAR_OFFSET = 72;

const useOffsetStore = create(() => ({}));

/**
 * While the caller's screen is focused, keeps the snackbar at least `offset` points above the
 * bottom safe area inset.
 */
export function useSnackbarClearance(offset) {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      useOffsetStore.setState({ [id]: offset });
      return () => useOffsetStore.setState((offsets) => omit(offsets, id), true);
    }, [id, offset]),
  );
}

export function useSnackbarOffset() {
  return useOffsetStore((offsets) => Math.max(MIN_SNACKBAR_OFFSET, ...Object.values(offsets)));
}
