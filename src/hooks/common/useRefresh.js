import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useState } from 'react';

import { ScreenQueriesContext } from './useScreenQuery';

/** Returns `refetchQueries`, limited to the enabled queries of the calling component's screen. */
function useRefetchScreenQueries() {
  const queryClient = useQueryClient();
  const registrations = useContext(ScreenQueriesContext);
  return useCallback(
    (filters, options) => {
      const queryHashes = [...registrations].map(({ queryHash }) => queryHash);
      const predicate = ({ queryHash }) => queryHashes.includes(queryHash);
      return queryClient.refetchQueries({ ...filters, type: 'active', predicate }, options);
    },
    [queryClient, registrations],
  );
}

/** Returns a function that refetches every query of the screen. */
export function useRefreshScreen() {
  const refetchQueries = useRefetchScreenQueries();
  return () => refetchQueries();
}

/** Refetches the screen's stale queries when the screen or top tab comes back into view. */
export function useRefetchOnFocus() {
  const navigation = useNavigation();
  const refetchQueries = useRefetchScreenQueries();
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        refetchQueries({ stale: true }, { cancelRefetch: false }),
      ),
    [navigation, refetchQueries],
  );
}

/** Returns the props of a `RefreshControl` that spins only for the user's own pull. */
export function usePullToRefresh() {
  const refreshScreen = useRefreshScreen();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refreshScreen();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
