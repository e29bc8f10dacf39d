import { createContext, useContext, useEffect, useState } from 'react';

import { useCompany, useCurrentUser } from '../../stores/sessionStore';
import { openWorkspace } from '../../sync/openWorkspace';

export const WorkspaceContext = createContext(null);

/** Returns the result of `openWorkspace`, or null on the screens before sign-in. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** Opens the signed-in user's workspace for as long as the component is mounted. */
export function useOpenedWorkspace() {
  const companyId = useCompany().id;
  const { id: userId, role } = useCurrentUser();
  const [{ workspace, error }, setResult] = useState({});

  useEffect(() => {
    const pendingResult = openWorkspace({ companyId, userId, role }).then(
      (openedWorkspace) => ({ workspace: openedWorkspace }),
      (openError) => ({ error: openError }),
    );
    pendingResult.then(setResult);
    return () => {
      pendingResult.then((result) => result.workspace?.closeWorkspace());
    };
  }, [companyId, userId, role]);

  if (error) throw error;
  return workspace;
}
