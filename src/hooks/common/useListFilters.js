import { useNavigation, useRoute } from '@react-navigation/native';

import { useSearch } from './useSearch';

/**
 * The search and the filters of a list screen. The filters live in `route.params.filters`, so
 * another screen can open a filtered list. `clearFilters` is undefined while none is active.
 */
export function useListFilters() {
  const navigation = useNavigation();
  const search = useSearch();
  const routeFilters = useRoute().params?.filters;
  const filters = { ...routeFilters, q: search.q };
  const { sort, ...conditions } = filters;

  function changeFilters(changes) {
    navigation.setParams({ filters: { ...routeFilters, ...changes } });
  }

  function clearFilters() {
    search.changeText('');
    navigation.setParams({ filters: { sort } });
  }

  const isFiltered = Object.values(conditions).some(Boolean);
  return {
    search,
    filters,
    isFiltered,
    changeFilters,
    clearFilters: isFiltered ? clearFilters : undefined,
  };
}
