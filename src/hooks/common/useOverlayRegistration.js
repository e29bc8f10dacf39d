import { createContext, useContext, useEffect } from 'react';

/** Holds the state setter of a screen's count of open overlays. */
export const OverlayCountContext = createContext(null);

/** Counts the calling overlay as open on its screen for as long as it is mounted. */
export function useOverlayRegistration() {
  const setOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}
