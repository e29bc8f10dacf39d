import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Refetches a stale `query` when its screen comes back into view. */
export function useRefetchOnFocus({ isStale, refetch }) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => isStale && refetch({ cancelRefetch: false })),
    [navigation, isStale, refetch],
  );
}

/** Returns the props of a `RefreshControl` that spins only for the user's own pull. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
