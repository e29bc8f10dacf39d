import { hashKey, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

/** Holds a screen's set of `{ queryHash }`, with one entry for each mounted use of a query. */
export const ScreenQueriesContext = createContext(null);

/** Counts `queryKey` among its screen's queries for as long as the caller is mounted. */
export function useQueryRegistration(queryKey) {
  const registrations = useContext(ScreenQueriesContext);
  const queryHash = hashKey(queryKey);
  useEffect(() => {
    const registration = { queryHash };
    registrations.add(registration);
    return () => registrations.delete(registration);
  }, [registrations, queryHash]);
}

/** `useQuery` for server data. A pull, Retry or new focus refetches it with its screen. */
export function useScreenQuery(options) {
  useQueryRegistration(options.queryKey);
  return useQuery(options);
}
