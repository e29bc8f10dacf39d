import { create } from 'zustand';

/** Whether the last request failed to reach the server. */
export const useConnectionStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline) {
  useConnectionStore.setState({ isOffline });
}

export function useIsOffline() {
  return useConnectionStore((state) => state.isOffline);
}
