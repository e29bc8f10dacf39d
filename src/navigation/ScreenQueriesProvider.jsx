import { useState } from 'react';

import { ScreenQueriesContext } from '../hooks/common/useScreenQuery';

/** Collects the queries of one screen, so that they are refreshed together. */
export default function ScreenQueriesProvider({ children }) {
  const [registrations] = useState(() => new Set());
  return <ScreenQueriesContext value={registrations}>{children}</ScreenQueriesContext>;
}
