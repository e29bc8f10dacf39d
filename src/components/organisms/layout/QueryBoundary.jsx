import { useRefetchOnFocus, useRefreshScreen } from '../../../hooks/common/useRefresh';
import ErrorState from '../../molecules/ErrorState';
import Skeleton from '../../molecules/Skeleton';
import Screen from './Screen';

/**
 * Renders `children(data)` once `query` has data, and its loading, error or offline state until
 * then. With `screenTitle`, those states get their own `Screen`, for children that render one.
 */
export default function QueryBoundary({ query, screenTitle, children }) {
  const refreshScreen = useRefreshScreen();
  useRefetchOnFocus();
  if (query.data !== undefined) return children(query.data);

  const state = query.error ? (
    <ErrorState error={query.error} onRetry={refreshScreen} />
  ) : (
    <Skeleton />
  );
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}
