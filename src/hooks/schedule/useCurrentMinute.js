import { useEffect, useState } from 'react';

import { getMinuteOfDay } from '../../utils/schedule';

const UPDATE_INTERVAL_MS = 30000;

function getCurrentMinute() {
  return getMinuteOfDay(Date.now());
}

/** Returns the current minute of the day, and renders again when it changes. */
export function useCurrentMinute() {
  const [minute, setMinute] = useState(getCurrentMinute);
  useEffect(() => {
    const intervalId = setInterval(() => setMinute(getCurrentMinute()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return minute;
}
